import { choicesOf, type FieldDef, type FormValue } from '@safety/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge, Checkbox, Choice, Field, Row, Select, Text } from '../../../ui';
import { Checkboxes } from '../../../ui/inputs/choices';
import { ControlGroup } from '../../../ui/inputs/field';
import { OptionList, type Option } from '../../../ui/inputs/option-list';
import { useStrings } from '../strings';
import { textIn, textOf, type FieldInputProps, type FieldView } from './field-view';
import { useLimitsHint } from './limits-hint';

const MOST_OPTIONS_IN_VIEW = 6;
/** A list of hazards is there to be read through, so it takes far more before it needs a search. */
const MOST_TICKS_IN_VIEW = 50;

const optionsIn = ({ options }: FieldDef): Option<string>[] =>
  (options ?? []).map((option) => ({ value: option, label: option }));

export const select: FieldView = {
  Input({ field, cell, input }) {
    const options = optionsIn(field);
    const props = { ...input, options, value: textIn(cell) };
    return options.length > MOST_OPTIONS_IN_VIEW ? (
      <Select {...props} />
    ) : (
      <Choice {...props} onClear={field.required ? undefined : () => input.onChange(null)} />
    );
  },
  Answer: ({ value }) => <Text selectable>{textOf(value)}</Text>,
};

function SeveralInput(props: FieldInputProps): ReactNode {
  const { field, cell, input } = props;
  const frame = { ...input, hint: useLimitsHint(props), notesFirst: true };
  const options = optionsIn(field);
  const chosen = choicesOf(cell.answer);
  const toggle = (option: string): void =>
    input.onChange(
      (field.options ?? []).filter((one) => chosen.includes(one) !== (one === option)),
    );
  if (options.length <= MOST_TICKS_IN_VIEW) {
    return <Checkboxes {...frame} options={options} value={chosen} onToggle={toggle} />;
  }
  return (
    <Field {...frame}>
      {(control) => (
        <ControlGroup {...control}>
          <OptionList
            label={field.label}
            options={options}
            row={({ value }) => ({ checked: chosen.includes(value), onPress: () => toggle(value) })}
          />
          <Chosen value={chosen} />
        </ControlGroup>
      )}
    </Field>
  );
}

function Chosen({ value }: { value: FormValue }): ReactNode {
  return (
    <Row gap="sm" wrap>
      {choicesOf(value).map((option) => (
        <Badge key={option} label={option} icon={Check} tone="muted" />
      ))}
    </Row>
  );
}

export const multiselect: FieldView = {
  Input: SeveralInput,
  Answer: Chosen,
  failsEarly: ({ answer }, { max }) => choicesOf(answer).length > (max ?? Infinity),
};

function Ticked(): ReactNode {
  return <Text>{useStrings()('ticked')}</Text>;
}

export const checkbox: FieldView = {
  Input: ({ cell, input }) => <Checkbox {...input} value={cell.answer === true} />,
  Answer: Ticked,
  blank: 'unticked',
};
