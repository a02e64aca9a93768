import { MAX_FOLDER_DEPTH, putFolder, type Folder } from '@safety/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite } from '../../../core';
import { Button, IconButton, useOverlays } from '../../../ui';
import { useMenu, type MenuAction } from '../../../ui/overlays/menu';
import { NameDialog } from './name-dialog';
import { useManageStrings } from './strings';
import { useManagedFolder, useManageMenu, type Managed } from './use-manage-menu';

export function ManageButton({ subject }: { subject: Managed }): ReactNode {
  const t = useManageStrings();
  const manage = useManageMenu();
  const label = t('manage', { name: subject.name });
  return <IconButton label={label} icon={Ellipsis} onPress={() => manage(subject)} />;
}

interface Props {
  /** From the top level down to the open folder. */
  path: readonly Folder[];
  /** What other features can add to it. */
  additions: readonly MenuAction[];
}

/** An admin's main actions on the Folders screen. */
export function FolderActions({ path, additions }: Props): ReactNode {
  const t = useManageStrings();
  const write = useApiWrite();
  const { ask } = useOverlays();
  const menu = useMenu();
  const manage = useManageMenu();
  const managed = useManagedFolder();
  const folder = path.at(-1);

  function addFolder(): void {
    const params = { id: uuid() };
    const save = (name: string): Promise<Folder> =>
      write(putFolder, { params, body: { name, parentId: folder?.id } });
    void ask((close) => <NameDialog title={t('newFolder')} save={save} close={close} />);
  }

  const newFolder = { label: t('newFolder'), icon: FolderPlus, onPress: addFolder };
  if (!folder) return <Button grow variant="primary" {...newFolder} />;
  const choices = path.length < MAX_FOLDER_DEPTH ? [...additions, newFolder] : additions;
  return (
    <>
      <Button
        grow
        label={t('manageFolder')}
        icon={Ellipsis}
        onPress={() => manage(managed(folder))}
      />
      {!folder.archived && (
        <Button
          grow
          variant="primary"
          label={t('add')}
          icon={Plus}
          onPress={() => void menu(t('addTo', { name: folder.name }), choices)}
        />
      )}
    </>
  );
}
