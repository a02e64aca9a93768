import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { Children, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { defineStrings } from '../language/define-strings';
import { Column, Row } from '../layout/layout';
import { PaneContext } from '../lists/list-detail';
import { makeStyles, useTheme } from '../theme';

const useStrings = defineStrings('filter-bar', {
  show: 'Filters',
  showActive: 'Filters ({{count}})',
  hide: 'Hide filters',
  clear: 'Clear filters',
});

const useStyles = makeStyles(({ fontScale }) => ({
  filter: { flexGrow: 1, flexBasis: 170 * fontScale, maxWidth: '100%' },
}));

interface Props {
  /** How many are set. */
  active: number;
  onClear: () => void;
  /** One input for each filter. */
  children: ReactNode;
}

/** A list's filters: in a line above a table, and behind a button where there is less room. */
export function FilterBar({ active, onClear, children }: Props): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const pane = use(PaneContext);
  const roomy = useTheme().layout === 'desk' && pane === 'whole';
  const [open, setOpen] = useState(false);
  const closedLabel = active > 0 ? t('showActive', { count: active }) : t('show');
  return (
    <Column>
      {!roomy && (
        <Row wrap>
          <Button
            grow
            label={open ? t('hide') : closedLabel}
            icon={ListFilter}
            onPress={() => setOpen(!open)}
          />
          {active > 0 && <Button grow label={t('clear')} icon={X} onPress={onClear} />}
        </Row>
      )}
      {(roomy || open) && (
        <Row wrap align="flex-start">
          {Children.map(children, (input) => input && <View style={styles.filter}>{input}</View>)}
        </Row>
      )}
    </Column>
  );
}
