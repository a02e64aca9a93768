export { coalesce } from './coalesce';
export {
  deviceFiles,
  FILE_LOST,
  FileTooLarge,
  type FileStorage,
  type Transfer,
} from './files/device-files';
export { command, type Command, type Lane } from './outbox/command';
export { entriesOf, outbox, type Entry, type Failure } from './outbox/entries';
export { pullState } from './pull';
export { serialQueue } from './serial-queue';
export {
  cachedCollection,
  feedCollection,
  ownCollection,
  parseJson,
  put,
  putIfNewer,
  remove,
  updateIfHeld,
  type Change,
  type Collection,
} from './store/collection';
export { DeviceStore, NotSaved, setAside, type Lookup } from './store/device-store';
export { alone, type Disk, type DiskChange, type Peers } from './store/disk';
export { Sync, type OfflineFeature, type SyncOptions, type SyncStatus } from './sync';
