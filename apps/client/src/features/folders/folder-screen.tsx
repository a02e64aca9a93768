import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useRows } from '../../core';
import { Button, Column, Empty, Loading, Screen, SearchField, Section } from '../../ui';
import { Breadcrumbs } from '../../ui/breadcrumbs';
import { folders } from './data';
import { EntryList, type ItemLook } from './entry-list';
import { buildTree, type Filed, type FolderTree } from './folder-tree';
import { useStrings } from './strings';

interface ContentProps<Item extends Filed> {
  /** Null for the top level. */
  folderId: string | null;
  describe: (item: Item) => ItemLook;
  /** What can be done with the folder as a whole. */
  action?: ReactNode;
}

function Contents<Item extends Filed>({
  tree,
  folderId,
  describe,
  action,
}: ContentProps<Item> & { tree: FolderTree<Item> }): ReactNode {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const entries = useMemo(
    () => (search ? tree.search(search) : tree.entriesIn(folderId)),
    [tree, folderId, search],
  );

  // Kept between keystrokes, so that a letter shows before the rows are drawn again.
  const listing = useMemo(() => {
    const reason = search ? 'noResults' : folderId ? 'empty' : 'nothingYet';
    return (
      <Section
        title={t(search ? 'results' : 'items', { count: entries.length })}
        action={search ? null : action}
      >
        <EntryList
          key={search}
          tree={tree}
          entries={entries}
          describe={describe}
          areResults={search !== ''}
          empty={
            <Empty
              icon={search ? SearchX : FolderOpen}
              title={t(`${reason}Title`)}
              message={t(`${reason}Message`)}
            />
          }
        />
      </Section>
    );
  }, [tree, entries, search, folderId, describe, action, t]);

  return (
    <Column gap={action && !search ? 'xs' : 'lg'}>
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      {listing}
    </Column>
  );
}

interface Props<Item extends Filed> extends ContentProps<Item> {
  /** Of every folder. Undefined while they are read from the disk. */
  items: readonly Item[] | undefined;
  notice?: ReactNode;
}

export function FolderScreen<Item extends Filed>({
  items,
  notice,
  ...props
}: Props<Item>): ReactNode {
  const t = useStrings();
  const all = useRows(folders);
  const tree = useMemo(() => all && items && buildTree(all, items), [all, items]);
  const path = tree?.pathTo(props.folderId) ?? [];
  const title = path.at(-1)?.name ?? t('title');
  const trail = [
    { label: t('title'), href: '/folders' },
    ...path.map(({ id, name }) => ({ label: name, href: `/folders/${id}` })),
  ].slice(0, -1);

  function draw(): ReactNode {
    if (!tree) return <Loading />;
    if (props.folderId && path.length === 0) {
      return (
        <Empty icon={FolderOpen} title={t('goneTitle')} message={t('goneMessage')}>
          <Button label={t('showAll')} href="/folders" />
        </Empty>
      );
    }
    return (
      <Column gap="xs">
        {path.length > 0 && <Breadcrumbs trail={trail} here={title} />}
        <Contents key={props.folderId} tree={tree} {...props} />
      </Column>
    );
  }

  return (
    <Screen title={title} parent={trail.at(-1)?.href} notice={notice}>
      {draw()}
    </Screen>
  );
}
