import { admins } from '@safety/contract';
import { onlyFor } from '../core/only-for';
import { DetailsScreen } from '../features/documents/details/details-screen';
import { DocumentScreen } from '../features/documents/document-screen';
import { AskScreen } from '../features/documents/manage/ask-screen';
import { NewDocumentScreen } from '../features/documents/manage/new-document-screen';
import { ReviseScreen } from '../features/documents/manage/revise-screen';
import { FolderContents } from '../folder-contents';

export const foldersScreens = {
  '/folders': FolderContents,
  '/folders/[id]': FolderContents,
  '/folders/archive': onlyFor(admins, () => <FolderContents isArchive />),
  '/folders/documents/[id]': DocumentScreen,
  '/folders/documents/[id]/ask': onlyFor(admins, AskScreen),
  '/folders/documents/[id]/details': DetailsScreen,
  '/folders/documents/[id]/revise': onlyFor(admins, ReviseScreen),
  '/folders/documents/new': onlyFor(admins, NewDocumentScreen),
};
