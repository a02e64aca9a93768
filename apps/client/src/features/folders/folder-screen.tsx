import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, type ReactNode } from 'react';
import { useMe, useRows } from '../../core';
import { Button, Column, Empty, Loading, Notice, Screen } from '../../ui';
import { Breadcrumbs } from '../../ui/navigation/breadcrumbs';
import type { MenuAction } from '../../ui/overlays/menu';
import { folders } from './data';
import { FolderListing, type ListingProps } from './folder-listing';
import { buildTree, type Filed } from './folder-tree';
import { FolderActions } from './manage/manage-buttons';
import { useStrings } from './strings';

interface Props<Item extends Filed> extends ListingProps<Item> {
  /** Of every folder. Undefined while they are read from the disk. */
  items: readonly Item[] | undefined;
  /** What an admin can add to this folder, besides a folder. */
  additions: readonly MenuAction[];
  notice?: ReactNode;
}

export function FolderScreen<Item extends Filed>(props: Props<Item>): ReactNode {
  const { folderId, items, additions, notice, describe, action } = props;
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const all = useRows(folders);
  const tree = useMemo(() => all && items && buildTree(all, items), [all, items]);
  const path = tree?.pathTo(folderId) ?? [];
  const isGone = folderId !== null && path.length === 0;
  const isArchive = props.isArchive || path.some(({ archived }) => archived);
  const steps = [
    { label: t('title'), href: '/folders' },
    ...(isArchive ? [{ label: t('archive'), href: '/folders/archive' }] : []),
    ...path
      .filter(({ archived }) => archived === isArchive)
      .map(({ id, name }) => ({ label: name, href: `/folders/${id}` })),
  ];
  const trail = steps.slice(0, -1);
  const title = steps.at(-1)?.label ?? '';

  function draw(): ReactNode {
    if (!tree) return <Loading />;
    if (isGone) {
      return (
        <Empty icon={FolderOpen} title={t('goneTitle')} message={t('goneMessage')}>
          <Button label={t('showAll')} href="/folders" />
        </Empty>
      );
    }
    return (
      <Column gap={isArchive ? 'md' : 'xs'}>
        {trail.length > 0 && <Breadcrumbs trail={trail} here={title} />}
        {isArchive && <Notice tone="muted" icon={Archive} message={t('archiveNotice')} />}
        <FolderListing
          key={folderId}
          tree={tree}
          folderId={folderId}
          isArchive={isArchive}
          describe={describe}
          action={!isArchive && action}
        />
      </Column>
    );
  }

  const canManage = isAdmin && tree && !isGone && !props.isArchive;
  return (
    <Screen
      title={title}
      parent={trail.at(-1)?.href}
      notice={notice}
      actions={canManage && <FolderActions path={path} additions={additions} />}
    >
      {draw()}
    </Screen>
  );
}
