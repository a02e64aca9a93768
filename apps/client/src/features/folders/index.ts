export { folders, pathFinder } from './data';
export type { ItemLook } from './entry-list';
