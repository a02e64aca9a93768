import { directoryFeed, type DirectoryEntry } from '@safety/contract';
import { feedCollection } from '@safety/sync';
import { useNamedRows, type NamedRows } from '../../core/named-rows';

const directory = feedCollection(directoryFeed);

/** Everyone in the organization, offline too. Offer only those who are `active` as a choice. */
export const useDirectory = (): NamedRows<DirectoryEntry> | undefined => useNamedRows(directory);
