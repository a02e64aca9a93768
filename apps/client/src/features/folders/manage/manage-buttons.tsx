import { MAX_FOLDER_DEPTH, type Folder } from '@safety/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../../ui';
import { useMenu, type MenuAction } from '../../../ui/overlays/menu';
import { useAddFolder } from '../folder-field';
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
  const menu = useMenu();
  const manage = useManageMenu();
  const managed = useManagedFolder();
  const folder = path.at(-1);
  const addFolder = useAddFolder(folder?.id);

  const newFolder = { label: t('newFolder'), icon: FolderPlus, onPress: () => void addFolder() };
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
