import type { DraftField } from '@safety/contract';
import { CHECK_RESULTS, type ConditionTest, type FieldType } from '@safety/domain';
import type { ReactNode } from 'react';
import { Text } from '../../../../ui';
import type { Option } from '../../../../ui/inputs/option-list';
import { comparedWith, type DraftCondition } from '../model/outline';
import { useFieldStrings } from './strings';

type Wording = Partial<Record<ConditionTest, 'ticked' | 'unticked' | 'includes' | 'excludes'>>;
const WORDINGS: Partial<Record<FieldType, Wording>> = {
  checkbox: { answered: 'ticked', blank: 'unticked' },
  multiselect: { is: 'includes', isNot: 'excludes' },
};

interface ConditionWords {
  testText: (test: ConditionTest) => string;
  answers: Option<string>[];
}

/** The words for what can be asked about `source`. */
export function useConditionWords({ type, options }: DraftField): ConditionWords {
  const t = useFieldStrings();
  return {
    testText: (test) => t(WORDINGS[type]?.[test] ?? test),
    answers:
      type === 'check'
        ? CHECK_RESULTS.map((result) => ({ value: result, label: t(result) }))
        : options.flatMap(({ id, text }) => (text.trim() ? [{ value: id, label: text }] : [])),
  };
}

export function ConditionSentence({
  showIf,
  source,
}: {
  showIf: DraftCondition;
  source: DraftField;
}): ReactNode {
  const t = useFieldStrings();
  const { testText, answers } = useConditionWords(source);
  const chosen = answers.filter(({ value }) => showIf.optionIds.includes(value));
  const value = {
    options: chosen.map(({ label }) => label).join(t('or')) || '…',
    number: showIf.number || '…',
    nothing: '',
  }[comparedWith(showIf.test)];
  return (
    <Text variant="small" color="primary" numberOfLines={3}>
      {t('condition', { label: source.label, test: testText(showIf.test), value })}
    </Text>
  );
}
