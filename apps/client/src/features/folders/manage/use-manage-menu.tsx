import { fileFolder, type Folder } from '@safety/contract';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useApiWrite, useSync } from '../../../core';
import { useConfirm, useOverlays } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { useMenu } from '../../../ui/overlays/menu';
import { folders, pathFinder } from '../data';
import { pathText, placesIn } from '../places';
import type { Filing } from './filing';
import { NameDialog } from './name-dialog';
import { useManageStrings } from './strings';

const TOP = 'top';

export interface Managed extends Filing, Pick<Folder, 'name' | 'parentId' | 'archived'> {
  /** Its own id, if it is a folder. */
  folderId?: string;
}

export function useManagedFolder(): (folder: Folder) => Managed {
  const t = useManageStrings();
  const write = useApiWrite();
  return ({ id, ...folder }) => ({
    ...folder,
    folderId: id,
    archiveMessage: t('archiveFolderMessage'),
    rename: (name) => write(fileFolder, { params: { id }, body: { name } }),
    file: ({ folderId: parentId, archived }) =>
      write(fileFolder, { params: { id }, body: { parentId, archived } }),
  });
}

/** Returns a function that offers an admin what can be done with a folder, document or form. */
export function useManageMenu(): (subject: Managed) => Promise<void> {
  const t = useManageStrings();
  const { store } = useSync();
  const { ask, toast } = useOverlays();
  const pick = usePick();
  const confirm = useConfirm();
  const menu = useMenu();

  return async (subject) => {
    const { name, parentId, folderId, actions = [] } = subject;
    const all = await store.read(folders);
    const pathTo = pathFinder(all);
    const placeOf = (id: string | null): string => pathText(pathTo(id)) || t('topLevel');

    async function choosePlace(label: string): Promise<string | null | undefined> {
      const top = folderId && parentId ? [{ value: TOP, label: t('topLevel') }] : [];
      const options = [...top, ...placesIn(all, folderId)].filter(
        ({ value }) => value !== parentId,
      );
      if (options.length === 0) return void toast(t('nowhere'), 'warning');
      const chosen = await pick({ label, options });
      return chosen === TOP ? null : chosen;
    }

    async function move(): Promise<void> {
      const to = await choosePlace(t('moveTo', { name }));
      if (to === undefined) return;
      await subject.file({ folderId: to });
      toast(t('moved', { place: placeOf(to) }));
    }

    async function archive(): Promise<void> {
      const question = { title: t('archiveQuestion', { name }), message: subject.archiveMessage };
      if (!(await confirm({ ...question, confirmLabel: t('archive'), destructive: true }))) return;
      await subject.file({ archived: true });
      toast(t('archived'));
    }

    async function restore(): Promise<void> {
      const mustMove = pathTo(parentId).at(-1)?.archived;
      const to = mustMove ? await choosePlace(t('restoreTo')) : parentId;
      if (to === undefined) return;
      await subject.file({ archived: false, ...(mustMove && { folderId: to }) });
      toast(t('restored', { place: placeOf(to) }));
    }

    const naming = { title: t('rename'), name, hint: subject.renameHint, save: subject.rename };
    const rename = (): Promise<unknown> => ask((close) => <NameDialog {...naming} close={close} />);
    const inUse = [
      { label: t('rename'), icon: TextCursorInput, onPress: rename },
      { label: t('move'), icon: FolderInput, onPress: move },
      { label: t('archive'), icon: Archive, onPress: archive },
    ];
    const inArchive = [{ label: t('restore'), icon: ArchiveRestore, onPress: restore }];
    await menu(name, [...actions, ...(subject.archived ? inArchive : inUse)]);
  };
}
