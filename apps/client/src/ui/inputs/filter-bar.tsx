import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { Children, isValidElement, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../button';
import { defineStrings } from '../language/define-strings';
import { Column, Row } from '../layout/layout';
import { useIsRoomy } from '../lists/list-detail';
import { makeStyles } from '../theme';
import { UnchosenContext } from './select';

const useStrings = defineStrings('filter-bar', {
  show: 'Filters',
  showActive: 'Filters ({{count}})',
  hide: 'Hide filters',
  clear: 'Clear filters',
});

const useStyles = makeStyles(({ fontScale }) => ({
  filter: { flexGrow: 1, flexBasis: 190 * fontScale, maxWidth: '100%' },
  inLine: { maxWidth: 260 * fontScale },
  unset: { flexBasis: 150 * fontScale },
}));

const hasValue = (input: ReactNode): boolean =>
  isValidElement<{ value?: unknown }>(input) && Boolean(input.props.value);

interface Props {
  /** How many are set. */
  active: number;
  onClear: () => void;
  /** Stands beside the button, where there is one. */
  search?: ReactNode;
  /** One input for each filter. */
  children: ReactNode;
}

/** A list's filters, in a line above a table. With less room, those not set are behind a button. */
export function FilterBar({ active, onClear, search, children }: Props): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const roomy = useIsRoomy();
  const [open, setOpen] = useState(false);
  const closedLabel = active > 0 ? t('showActive', { count: active }) : t('show');
  // A single filter that is in view has its own way to be cleared.
  const offersClear = active > (Children.toArray(children).some(hasValue) ? 1 : 0);
  const shown = Children.map(children, (input) => {
    const isSet = hasValue(input);
    if (!input || !(roomy || open || isSet)) return null;
    return (
      <View style={[styles.filter, roomy && [styles.inLine, !isSet && styles.unset]]}>{input}</View>
    );
  });
  return (
    <Column>
      {!roomy && (
        <Row gap="sm" wrap>
          {search ? <View style={styles.filter}>{search}</View> : null}
          <Button
            label={open ? t('hide') : closedLabel}
            icon={ListFilter}
            onPress={() => setOpen(!open)}
          />
          {offersClear && <Button variant="quiet" label={t('clear')} icon={X} onPress={onClear} />}
        </Row>
      )}
      {shown?.length ? (
        <UnchosenContext value="all">
          <Row gap="sm" wrap align="flex-start">
            {shown}
          </Row>
        </UnchosenContext>
      ) : null}
    </Column>
  );
}
