export { folders, pathFinder } from './data';
export type { ItemLook } from './entry-list';
export { useFolderOptions } from './use-folder-options';
