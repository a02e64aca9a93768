export { folders, pathFinder } from './data';
export type { ItemLook } from './entry-list';
export { pathText } from './places';
export { useFolderOptions } from './use-folder-options';
