import { getUser, listSupervisors, updateUser } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useSync } from '../../core';
import { Loaded, Select, useConfirm, useOverlays, type InputBinding } from '../../ui';
import { usePick } from '../../ui/inputs/select';
import { useDirectory } from './data';
import { usePersonOptions } from './person-options';
import { useStrings } from './strings';

/** An imported foreman is a worker, so one can be made a supervisor on the spot. */
export function SupervisorField(field: InputBinding<string | null>): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const confirm = useConfirm();
  const write = useApiWrite();
  const { call } = useSync();
  const { toast } = useOverlays();
  const source = useApiQuery(listSupervisors, {});
  const supervisors = usePersonOptions(source.data?.items);
  const ids = new Set(supervisors.map(({ value }) => value));
  const workers = usePersonOptions(useDirectory()?.all).filter(({ value }) => !ids.has(value));

  async function promote(): Promise<string | undefined> {
    const id = await pick({ label: t('promote'), options: workers });
    const worker = workers.find(({ value }) => value === id);
    if (!worker) return undefined;
    const params = { id: worker.value };
    if (!(await call(getUser, { params })).email)
      return void toast(t('promoteNeedsEmail', { name: worker.label }), 'danger');
    const agreed = await confirm({
      title: t('promoteQuestion', { name: worker.label }),
      message: t('promoteMessage'),
      confirmLabel: t('makeSupervisor'),
    });
    if (!agreed) return undefined;
    await write(updateUser, { params, body: { role: 'supervisor' } });
    return id;
  }

  return (
    <Loaded source={source}>
      {() => (
        <Select
          label={t('supervisor')}
          clearable={false}
          options={supervisors}
          add={workers.length > 0 ? { label: t('promote'), make: promote } : undefined}
          {...field}
        />
      )}
    </Loaded>
  );
}
