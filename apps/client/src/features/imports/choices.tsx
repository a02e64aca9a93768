import {
  IMPORT_FIELDS,
  REPEATABLE_IMPORT_FIELDS,
  type ImportChoices,
  type ImportKind,
  type ImportQuestion,
  type ImportResult,
} from '@safety/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { Badge, Button, Choice, List, Section, Text } from '../../ui';
import { usePick } from '../../ui/inputs/select';
import { useStrings } from './strings';

interface Props {
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function Questions({
  questions,
  choices,
  onChange,
}: Props & { questions: ImportQuestion[] }): ReactNode {
  function choose(answer: ImportChoices = {}): void {
    // What was said of one sheet does not hold for another.
    if (answer.sheet) return onChange({ ...answer, verified: choices.verified });
    onChange({ ...choices, ...answer, columns: { ...choices.columns, ...answer.columns } });
  }
  return questions.map(({ id, message, options }) => (
    <Choice
      key={id}
      label={message}
      options={options.map(({ label }) => ({ label, value: label }))}
      value={
        options.find(({ answer }) => id !== 'columns' && answer[id] === choices[id])?.label ?? null
      }
      onChange={(chosen) => choose(options.find(({ label }) => label === chosen)?.answer)}
    />
  ));
}

type Column = ImportResult['columns'][number];

export function Columns({
  kind,
  columns,
  choices,
  onChange,
}: Props & { kind: ImportKind; columns: Column[] }): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const [open, setOpen] = useState(false);
  const nameOf = ({ heading, letter }: Column): string => heading || t('column', { letter });
  const filled = columns.filter(({ heading, example }) => heading || example);
  const leftOut = filled.filter(({ field }) => field === 'ignored').map(nameOf);

  async function remap(column: Column): Promise<void> {
    const options = IMPORT_FIELDS[kind].map((value) => ({ value, label: t(value) }));
    const label = t('holds', { heading: nameOf(column) });
    const field = await pick({ label, options, value: column.field });
    if (!field) return;
    const others = Object.entries(choices.columns ?? {}).filter(
      ([, taken]) => taken !== field || REPEATABLE_IMPORT_FIELDS.includes(field),
    );
    onChange({ ...choices, columns: { ...Object.fromEntries(others), [column.letter]: field } });
  }

  const toggle = (
    <Button label={t(open ? 'hideColumns' : 'changeColumns')} onPress={() => setOpen(!open)} />
  );
  return (
    <Section title={t('columns')} action={toggle}>
      {open ? (
        <List
          label={t('columns')}
          source={{ data: filled.map((column) => ({ ...column, id: column.letter })) }}
          row={(column) => ({
            title: nameOf(column),
            subtitle: column.example && t('example', { example: column.example }),
            badges: (
              <Badge
                label={t(column.field)}
                {...(column.field === 'ignored'
                  ? { icon: Ban, tone: 'muted' }
                  : { icon: ArrowRight, tone: 'primary' })}
              />
            ),
            onPress: () => void remap(column),
          })}
          empty={null}
        />
      ) : (
        <Text color="muted">
          {leftOut.length > 0 ? t('leftOut', { headings: leftOut.join(', ') }) : t('allUsed')}
        </Text>
      )}
    </Section>
  );
}
