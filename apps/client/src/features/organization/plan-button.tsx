import { putPlan } from '@safety/contract';
import type { Plan } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiWrite, useForm, useMe } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { isWebBuild } from '../../platform/build';
import { Button, Checkbox, Choice, Row, useOverlays } from '../../ui';
import { usePlan } from './data';
import { usePaidStrings } from './paid-strings';
import { useStrings } from './strings';

function PlanDialog({ current, close }: { current: Plan; close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const form = useForm({
    schema: putPlan.body,
    initial: { plan: current.plan, planActive: current.planActive },
    save: (body) => write(putPlan, { body }).then(close),
  });
  return (
    <FormDialog title={t('changePlan')} form={form} close={close}>
      <Choice
        label={t('plan')}
        options={putPlan.body.shape.plan.options.map((value) => ({ value, label: t(value) }))}
        {...form.field('plan')}
      />
      <Checkbox
        label={t('planActive')}
        hint={t('planActiveHint', { features: t('paidFeatures') })}
        {...form.field('planActive')}
      />
    </FormDialog>
  );
}

/** The plan is set by an admin on the web. The phone app only reads it. */
export function PlanButton(): ReactNode {
  const t = usePaidStrings();
  const { ask } = useOverlays();
  const { role } = useMe();
  const plan = usePlan();
  if (!isWebBuild || !plan || !putPlan.access.roles.includes(role)) return null;
  return (
    <Row>
      <Button
        label={t('changePlan')}
        onPress={() => void ask((close) => <PlanDialog current={plan} close={close} />)}
      />
    </Row>
  );
}
