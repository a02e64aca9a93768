import { PAGE_SIZE } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { Icon } from '../icon';
import { defineStrings } from '../language/define-strings';
import { Column, Row } from '../layout/layout';
import { Text } from '../text';
import { BarRow, totalOf, type Bar, type Series } from './bar-row';

const FIRST_ROWS = 5;

const useStrings = defineStrings('bar-chart', {
  more: 'Show more ({{left}} left)',
  fewer: 'Show fewer',
});

interface Props<Key extends string> {
  /** The parts of each bar, from the left. */
  series: readonly Series<Key>[];
  /** Put those that matter most first: only a few show until more are asked for. */
  bars: readonly Bar<Key>[];
  /** With `share` every bar is as long as the others. With `count` they have one scale. */
  scale: 'share' | 'count';
  /** Quiet buttons, for the line under the bars. */
  children?: ReactNode;
}

/** Stacked bars. Each part is also a figure beside its icon, and a link to what it counts. */
export function BarChart<Key extends string>({
  series,
  bars,
  scale,
  children,
}: Props<Key>): ReactNode {
  const t = useStrings();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const used = series.filter(
    ({ key, optional }) => !optional || bars.some((bar) => bar.counts[key]),
  );
  const longest = bars.reduce((most, bar) => Math.max(most, totalOf(bar, used)), 0);
  const left = bars.length - limit;
  return (
    <Column gap="sm">
      <Row wrap>
        {used.map(({ key, label, icon, tone }) => (
          <Row key={key} gap="xs">
            <Icon glyph={icon} color={tone} size={16} />
            <Text variant="label" color={tone}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <View role="list">
        {bars.slice(0, limit).map((bar) => (
          <BarRow key={bar.id} bar={bar} series={used} longest={longest} scale={scale} />
        ))}
      </View>
      <Row gap="none" justify="flex-end" wrap>
        {limit > FIRST_ROWS && (
          <Button variant="quiet" label={t('fewer')} onPress={() => setLimit(FIRST_ROWS)} />
        )}
        {left > 0 && (
          <Button
            variant="quiet"
            label={t('more', { left })}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
        {children}
      </Row>
    </Column>
  );
}
