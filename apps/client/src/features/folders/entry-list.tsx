import Archive from 'lucide-react-native/icons/archive';
import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Badge, List, Row, Text, type RowContent } from '../../ui';
import type { Entry, Filed, FolderTree } from './folder-tree';
import type { Filing } from './manage/filing';
import { ManageButton } from './manage/manage-buttons';
import { useManagedFolder } from './manage/use-manage-menu';
import { pathText } from './places';
import { useStrings } from './strings';

export interface ItemLook extends Pick<RowContent, 'icon' | 'href' | 'badges' | 'accessory'> {
  /** What it is, in a word. */
  kind: string;
  detail: string;
  filing: Filing;
}

interface Props<Item extends Filed> {
  label: string;
  tree: FolderTree<Item>;
  entries: readonly Entry<Item>[];
  describe: (item: Item) => ItemLook;
  /** Whether each row says which folder it is in. */
  withPlaces: boolean;
  empty: ReactNode;
}

export function EntryList<Item extends Filed>(props: Props<Item>): ReactNode {
  const { label, tree, entries, describe, withPlaces, empty } = props;
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const managed = useManagedFolder();

  function lookOf({ item }: Entry<Item>): ItemLook {
    if (item.type !== 'folder') return describe(item);
    return {
      icon: FolderIcon,
      href: `/folders/${item.row.id}`,
      kind: t('folder'),
      detail: t('items', { count: tree.countIn(item.row.id) }),
      filing: managed(item.row),
    };
  }

  const placeOf = ({ parentId }: Entry<Item>): string =>
    pathText(tree.pathTo(parentId)) || t('title');

  function rowOf(entry: Entry<Item>): RowContent {
    const { kind, detail, filing, ...look } = lookOf(entry);
    const more = withPlaces ? t('livesIn', { path: placeOf(entry) }) : detail;
    const accessory = isAdmin ? (
      <Row gap="none">
        {look.accessory}
        <ManageButton subject={{ ...entry, ...filing }} />
      </Row>
    ) : (
      look.accessory
    );
    const archived = <Badge label={t('archived')} icon={Archive} tone="muted" />;
    const badges = entry.archived ? archived : look.badges;
    return { ...look, accessory, badges, title: entry.name, subtitle: `${kind} · ${more}` };
  }

  function statusCell(entry: Entry<Item>): ReactNode {
    const { badges, accessory } = rowOf(entry);
    return (
      <Row grow gap="sm">
        <Row grow wrap gap="xs">
          {badges}
        </Row>
        {accessory}
      </Row>
    );
  }

  return (
    <List
      label={label}
      source={{ data: entries }}
      row={rowOf}
      columns={[
        { title: t('name'), weight: 3.2 },
        { title: t('type'), cell: (entry) => lookOf(entry).kind },
        withPlaces
          ? { title: t('folder'), weight: 2, cell: placeOf }
          : {
              title: t('details'),
              weight: 2,
              cell: (entry) => <Text variant="stamp">{lookOf(entry).detail}</Text>,
            },
        { title: t('status'), weight: 2.8, cell: statusCell },
      ]}
      empty={empty}
    />
  );
}
