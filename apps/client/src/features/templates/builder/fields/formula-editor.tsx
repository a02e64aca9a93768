import type { DraftField } from '@safety/contract';
import Divide from 'lucide-react-native/icons/divide';
import Hash from 'lucide-react-native/icons/hash';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button, Column, IconButton, Row, Text, TextField, type InputProps } from '../../../../ui';
import { usePick } from '../../../../ui/inputs/select';
import { renameIn } from '../model/keys';
import { formulaInputs } from '../model/outline';
import { useFieldStrings } from './strings';

const OPERATORS = [
  ['plus', '+', Plus],
  ['minus', '−', Minus],
  ['times', '×', X],
  ['dividedBy', '÷', Divide],
] as const;

interface Props extends InputProps<string> {
  id: string;
  fields: DraftField[];
}

export function FormulaEditor({ id, fields, ...input }: Props): ReactNode {
  const t = useFieldStrings();
  const pick = usePick();
  const { value, onChange, error } = input;
  const [caret, setCaret] = useState({ start: value.length, end: value.length });
  const inputs = formulaInputs(fields, id);
  const labels = new Map(
    inputs.map(({ field }) => [field.key, t('quoted', { label: field.label })]),
  );

  function insert(text: string): void {
    const before = value.slice(0, caret.start) + text;
    onChange(before + value.slice(caret.end));
    setCaret({ start: before.length, end: before.length });
  }

  async function insertField(): Promise<void> {
    const options = inputs.map(({ field: { label }, term, total }) => ({
      value: term,
      label: total ? t('totalOf', { label }) : label,
      detail: term,
    }));
    const term = await pick({ label: t('insertField'), options });
    if (term) insert(term);
  }

  return (
    <Column gap="sm">
      <TextField
        {...input}
        kind="formula"
        onSelect={setCaret}
        hint={value && !error ? t('readsAs', { words: renameIn(value, labels) }) : undefined}
      />
      <Row gap="xs" wrap>
        <Button
          label={t('insertField')}
          icon={Hash}
          disabled={inputs.length === 0}
          onPress={() => void insertField()}
        />
        <Row gap="none">
          {OPERATORS.map(([name, sign, icon]) => (
            <IconButton
              key={name}
              label={t(name)}
              icon={icon}
              onPress={() => insert(` ${sign} `)}
            />
          ))}
        </Row>
      </Row>
      <Text variant="small" color="muted">
        {t(inputs.length === 0 ? 'noInputs' : 'formulaHint')}
      </Text>
    </Column>
  );
}
