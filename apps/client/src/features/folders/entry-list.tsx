import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { Column, List, Row, Text, type RowContent } from '../../ui';
import type { Entry, Filed, FolderTree } from './folder-tree';
import { useStrings } from './strings';

export interface ItemLook extends Pick<RowContent, 'icon' | 'href' | 'badges' | 'accessory'> {
  /** What it is, in a word. */
  kind: string;
  detail: string;
}

interface Props<Item extends Filed> {
  tree: FolderTree<Item>;
  entries: readonly Entry<Item>[];
  describe: (item: Item) => ItemLook;
  /** Search results say which folder they are in. */
  areResults: boolean;
  empty: ReactNode;
}

export function EntryList<Item extends Filed>({
  tree,
  entries,
  describe,
  areResults,
  empty,
}: Props<Item>): ReactNode {
  const t = useStrings();

  function lookOf({ item }: Entry<Item>): ItemLook {
    if (item.type !== 'folder') return describe(item);
    return {
      icon: FolderIcon,
      href: `/folders/${item.row.id}`,
      kind: t('folder'),
      detail: t('items', { count: tree.countIn(item.row.id) }),
    };
  }

  function placeOf({ parentId }: Entry<Item>): string {
    const names = tree.pathTo(parentId).map(({ name }) => name);
    return names.join(' › ') || t('title');
  }

  function rowOf(entry: Entry<Item>): RowContent {
    const { kind, detail, ...look } = lookOf(entry);
    const more = areResults ? t('livesIn', { path: placeOf(entry) }) : detail;
    return { ...look, title: entry.name, subtitle: `${kind} · ${more}` };
  }

  function offlineCell(entry: Entry<Item>): ReactNode {
    const { badges, accessory } = lookOf(entry);
    return (
      <Row grow gap="sm">
        <Column grow>{badges}</Column>
        {accessory}
      </Row>
    );
  }

  return (
    <List
      label={t(areResults ? 'searchResults' : 'contents')}
      source={{ data: entries }}
      row={rowOf}
      columns={[
        { title: t('name'), weight: 3.4 },
        { title: t('type'), cell: (entry) => lookOf(entry).kind },
        areResults
          ? { title: t('folder'), weight: 2, cell: placeOf }
          : {
              title: t('details'),
              weight: 1.2,
              cell: (entry) => <Text variant="stamp">{lookOf(entry).detail}</Text>,
            },
        { title: t('offline'), weight: 2.2, cell: offlineCell },
      ]}
      empty={empty}
    />
  );
}
