import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useMe } from '../../core';
import { Column, Empty, SearchField, Section } from '../../ui';
import { useAnnounceFound } from '../../ui/lists/found';
import { EntryList, type ItemLook } from './entry-list';
import type { Filed, FolderTree } from './folder-tree';
import { useStrings } from './strings';

export interface ListingProps<Item extends Filed> {
  /** Null for the top level. */
  folderId: string | null;
  /** Whether it lists and searches what is archived, in place of what is in use. */
  isArchive: boolean;
  describe: (item: Item) => ItemLook;
  /** What can be done with the folder as a whole. */
  action?: ReactNode;
}

function Nothing({ isTop, isArchive }: { isTop: boolean; isArchive: boolean }): ReactNode {
  const t = useStrings();
  const canAdd = useMe().role === 'admin' && !isArchive;
  if (isTop && isArchive) {
    return <Empty icon={Archive} title={t('noArchiveTitle')} message={t('noArchiveMessage')} />;
  }
  const reason = isTop ? 'nothingYet' : 'empty';
  const message = t(canAdd ? `${reason}ForAdmin` : `${reason}Message`);
  return <Empty icon={FolderOpen} title={t(`${reason}Title`)} message={message} />;
}

export function FolderListing<Item extends Filed>({
  tree,
  folderId,
  isArchive,
  describe,
  action,
}: ListingProps<Item> & { tree: FolderTree<Item> }): ReactNode {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const entries = useMemo(() => {
    if (search) return tree.search(search, isArchive);
    return isArchive && !folderId ? tree.archive() : tree.entriesIn(folderId);
  }, [tree, folderId, isArchive, search]);
  useAnnounceFound(search, entries.length);

  // Kept between keystrokes, so that a letter shows before the rows are drawn again.
  const listing = useMemo(
    () => (
      <Section
        title={t(search ? 'results' : 'items', { count: entries.length })}
        action={search ? null : action}
      >
        <EntryList
          key={search}
          tree={tree}
          entries={entries}
          describe={describe}
          label={t(search ? 'searchResults' : 'contents')}
          withPlaces={search !== '' || (isArchive && !folderId)}
          empty={
            search ? (
              <Empty icon={SearchX} title={t('noResultsTitle')} message={t('noResultsMessage')} />
            ) : (
              <Nothing isTop={!folderId} isArchive={isArchive} />
            )
          }
        />
      </Section>
    ),
    [tree, entries, search, folderId, isArchive, describe, action, t],
  );

  return (
    <Column gap={action && !search ? 'xs' : 'lg'}>
      <SearchField
        label={t(isArchive ? 'searchArchive' : 'search')}
        value={typed}
        onChange={setTyped}
      />
      {listing}
    </Column>
  );
}
