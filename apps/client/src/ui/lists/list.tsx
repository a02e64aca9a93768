import { PAGE_SIZE } from '@safety/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { focusWithin } from '../focus/focus';
import { Card, Section } from '../layout/card';
import { Column } from '../layout/layout';
import { Loaded, type Source } from '../status/states';
import { useStrings } from '../strings';
import { useAnnounceFound } from './found';
import { useIsRoomy } from './list-detail';
import { ListRow, type RowContent } from './list-row';
import { Table, type TableColumn } from './table';

export interface ListSource<Item> extends Source<readonly Item[]> {
  /** Present while the server has more than `data`. */
  fetchMore?: () => Promise<unknown>;
}

interface Props<Item> {
  label: string;
  source: ListSource<Item>;
  row: (item: Item) => RowContent;
  /** With columns, the list is a table where there is room for one. */
  columns?: readonly TableColumn<Item>[];
  empty: ReactNode;
  /** What was typed to find these items. A screen reader is then told how many there are. */
  search?: string;
}

/** Shows 25 items, and 25 more for each "Load more". Give it a new `key` to start again from 25. */
export function List<Item extends { id: string }>({
  label,
  source,
  row,
  columns,
  empty,
  search,
}: Props<Item>): ReactNode {
  const t = useStrings();
  const roomy = useIsRoomy();
  const [limit, setLimit] = useState(PAGE_SIZE);
  useAnnounceFound(search, source.data?.length, Boolean(source.fetchMore));

  // After "Load more", reading goes on from the first item that it added.
  const firstAdded = limit > PAGE_SIZE ? source.data?.[limit - PAGE_SIZE] : undefined;
  const arrived = firstAdded && limit;
  const ref = useRef<View>(null);
  useEffect(() => {
    if (arrived && ref.current) focusWithin(ref.current);
  }, [arrived]);
  const contentOf = (item: Item): RowContent =>
    item === firstAdded ? { ...row(item), ref } : row(item);

  function draw(all: readonly Item[]): ReactNode {
    if (all.length === 0) return empty;
    const items = all.slice(0, limit);
    function loadMore(): Promise<unknown> | undefined {
      setLimit(items.length + PAGE_SIZE);
      return all.length > items.length ? undefined : source.fetchMore?.();
    }
    return (
      <>
        <Card flush>
          {columns && roomy ? (
            <Table label={label} items={items} columns={columns} row={contentOf} />
          ) : (
            <View role="list" aria-label={label}>
              {items.map((item, index) => (
                <ListRow key={item.id} content={contentOf(item)} first={index === 0} />
              ))}
            </View>
          )}
        </Card>
        {(all.length > limit || source.fetchMore) && (
          <Button label={t('loadMore')} onPress={loadMore} />
        )}
      </>
    );
  }

  return (
    <Column>
      <Loaded source={source}>{draw}</Loaded>
    </Column>
  );
}

interface SectionProps<Item> extends Pick<Props<Item>, 'source' | 'row' | 'columns'> {
  title: string;
}

/** A list under its heading. While it has no items, nothing is drawn. */
export function ListSection<Item extends { id: string }>({
  title,
  ...list
}: SectionProps<Item>): ReactNode {
  if (!list.source.data?.length) return null;
  return (
    <Section title={title}>
      <List {...list} label={title} empty={null} />
    </Section>
  );
}
