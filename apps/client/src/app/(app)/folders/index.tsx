export { FolderContents as default } from '../../../folder-contents';
