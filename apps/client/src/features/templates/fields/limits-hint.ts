import { formatNumber } from '@safety/domain';
import { useStrings } from '../strings';
import type { FieldInputProps } from './field-view';

/** The field's help, followed by its minimum and maximum. */
export function useLimitsHint({ field, state }: FieldInputProps): string {
  const t = useStrings();
  const [min, max] = [field.min, field.max].map((limit) =>
    typeof limit === 'number' ? formatNumber(limit, state.decimalMark) : undefined,
  );
  const limits =
    min && max
      ? [t('between', { min, max })]
      : [min && t('atLeast', { min }), max && t('atMost', { max })];
  return [field.help, ...limits].filter(Boolean).join(' ');
}
