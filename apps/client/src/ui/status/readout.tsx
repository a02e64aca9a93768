import Equal from 'lucide-react-native/icons/equal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Field, type FieldProps } from '../inputs/field';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Badge } from './badge';
import { LiveRegion } from './live-region';

const useStyles = makeStyles(({ colors, target }) => ({
  box: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.mutedTint,
    borderRadius: RADIUS,
  },
}));

interface Props extends FieldProps {
  value: string;
  /** Why there is no value. */
  warning?: string;
}

/** A field whose value is worked out, not typed. */
export function Readout({ value, warning, ...field }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      {(control) => (
        <>
          <View
            role="status"
            aria-label={field.label}
            aria-describedby={control['aria-describedby']}
            style={styles.box}
          >
            <Icon glyph={Equal} size={18} />
            <Text variant="heading" selectable>
              {value}
            </Text>
          </View>
          {warning !== undefined && (
            <LiveRegion role="alert" words={`${field.label}. ${warning}`}>
              <Badge label={warning} icon={TriangleAlert} tone="warning" />
            </LiveRegion>
          )}
        </>
      )}
    </Field>
  );
}
