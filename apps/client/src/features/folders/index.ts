export { folders, pathFinder } from './data';
export type { ItemLook } from './entry-list';
export { FolderField } from './folder-field';
export { pathText } from './places';
export { useFolderOptions } from './use-folder-options';
