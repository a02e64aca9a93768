// Sign in loads this through index.ts, so neither it nor NameDialog imports core/index.ts.
import { putFolder } from '@safety/contract';
import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useSync } from '../../core/sync-context';
import { Select, useOverlays, type InputProps } from '../../ui';
import { NameDialog } from './manage/name-dialog';
import { useManageStrings } from './manage/strings';
import { useFolderOptions } from './use-folder-options';

/** Returns a function that asks for a name, and resolves with the new folder's id. */
export function useAddFolder(parentId?: string): () => Promise<string | undefined> {
  const t = useManageStrings();
  const sync = useSync();
  const { ask } = useOverlays();
  return async () => {
    const id = uuid();
    const save = (name: string): Promise<unknown> =>
      sync.call(putFolder, { params: { id }, body: { name, parentId } }).then(() => sync.pull());
    const saved = await ask<boolean>((close) => (
      <NameDialog title={t('newFolder')} save={save} close={close} />
    ));
    return saved ? id : undefined;
  };
}

/** Where to put something. A folder can be made on the spot. */
export function FolderField(props: InputProps<string | null>): ReactNode {
  const t = useManageStrings();
  const options = useFolderOptions() ?? [];
  const add = { label: t('newFolder'), make: useAddFolder() };
  return <Select {...props} options={options} clearable={false} add={add} />;
}
