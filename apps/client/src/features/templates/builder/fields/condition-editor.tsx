import type { DraftField } from '@safety/contract';
import { conditionTests } from '@safety/domain';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { Button, Choice, Row, Select, Text, TextField, type InputProps } from '../../../../ui';
import { Checkboxes } from '../../../../ui/inputs/choices';
import { MultiSelect } from '../../../../ui/inputs/multi-select';
import { usePick } from '../../../../ui/inputs/select';
import { comparedWith, conditionSources, everyField, type DraftCondition } from '../model/outline';
import { useConditionWords } from './condition-words';
import { useFieldOption } from './field-types';
import { useFieldStrings } from './strings';

const MOST_IN_VIEW = 8;

interface TestProps {
  showIf: DraftCondition;
  source: DraftField;
  onChange: (showIf: DraftCondition) => void;
}

function TestEditor({ showIf, source, onChange }: TestProps): ReactNode {
  const t = useFieldStrings();
  const { testText, answers } = useConditionWords(source);
  const { test, optionIds } = showIf;
  const choose = (ids: string[]): void => onChange({ ...showIf, optionIds: ids });

  const choices =
    answers.length > MOST_IN_VIEW ? (
      <MultiSelect
        label={t('answers')}
        chooseLabel={t('chooseAnswers')}
        options={answers}
        value={optionIds}
        onChange={choose}
      />
    ) : (
      <Checkboxes
        label={t('answers')}
        options={answers}
        value={optionIds}
        onToggle={(id) =>
          choose(
            optionIds.includes(id) ? optionIds.filter((other) => other !== id) : [...optionIds, id],
          )
        }
      />
    );

  return (
    <>
      <Choice
        label={t('test')}
        value={test}
        options={conditionTests(source.type).map((value) => ({ value, label: testText(value) }))}
        onChange={(chosen) => onChange({ ...showIf, test: chosen })}
      />
      {comparedWith(test) === 'options' && choices}
      {comparedWith(test) === 'number' && (
        <TextField
          label={t('bound')}
          kind="number"
          value={showIf.number}
          onChange={(number) => onChange({ ...showIf, number })}
        />
      )}
    </>
  );
}

interface Props extends InputProps<DraftCondition | null> {
  field: DraftField;
  fields: DraftField[];
}

export function ConditionEditor({
  field,
  fields,
  value: showIf,
  onChange,
  ...input
}: Props): ReactNode {
  const t = useFieldStrings();
  const pick = usePick();
  const source = everyField(fields).find(({ id }) => id === showIf?.fieldId);
  // The nearest first: a condition is usually about the question just above.
  const sources = conditionSources(fields, field.id).reverse();
  const options = sources.map(useFieldOption());

  function askAbout(fieldId: string | null): void {
    if (fieldId === showIf?.fieldId) return;
    const chosen = sources.find(({ id }) => id === fieldId);
    const [test] = chosen ? conditionTests(chosen.type) : [];
    onChange(fieldId && test ? { fieldId, test, optionIds: [], number: '' } : null);
  }

  if (!showIf) {
    return sources.length === 0 ? (
      <Text variant="small" color="muted">
        {t('noSources')}
      </Text>
    ) : (
      <Row>
        <Button
          label={t('addCondition')}
          icon={Split}
          onPress={() =>
            void pick({ label: input.label, options }).then((id) => id && askAbout(id))
          }
        />
      </Row>
    );
  }
  const outOfReach = { value: showIf.fieldId, label: source?.label ?? t('deletedField') };
  return (
    <>
      <Select
        {...input}
        hint={t(field.type === 'section' ? 'sectionHint' : 'hiddenHint')}
        value={showIf.fieldId}
        options={source && sources.includes(source) ? options : [outOfReach, ...options]}
        onChange={askAbout}
      />
      {source && <TestEditor showIf={showIf} source={source} onChange={onChange} />}
    </>
  );
}
