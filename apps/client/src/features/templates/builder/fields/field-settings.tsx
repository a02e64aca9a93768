import type { DraftField } from '@safety/contract';
import { isRemembered, limitsOf } from '@safety/domain';
import type { ReactNode } from 'react';
import {
  Checkbox,
  Column,
  Notice,
  Row,
  Select,
  TextField,
  useProblemText,
  type InputBinding,
} from '../../../../ui';
import { Revealed } from '../../../../ui/inputs/field';
import type { EditorState } from '../model/editor';
import { hasOptions, takesAnswer } from '../model/outline';
import type { Faults } from '../model/verdict';
import { ConditionEditor } from './condition-editor';
import { FieldActions, type FieldInPlace } from './field-actions';
import { useTypeOptions } from './field-types';
import { FormulaEditor } from './formula-editor';
import { OptionsEditor } from './options-editor';
import { useFieldStrings } from './strings';

interface Props extends FieldInPlace {
  /** The whole form's. */
  fields: DraftField[];
  faults: Faults;
  pointer: EditorState['pointer'];
}

export function FieldSettings({ fields, faults, pointer, ...placed }: Props): ReactNode {
  const t = useFieldStrings();
  const problemText = useProblemText();
  const { editor, field, groupId } = placed;
  const { id, type } = field;
  const types = useTypeOptions(groupId !== undefined).filter(({ value }) => value !== 'group');
  const limits = limitsOf(type);

  function input<Name extends keyof DraftField>(name: Name): InputBinding<DraftField[Name]> {
    const fault = faults[name];
    return {
      value: field[name],
      onChange: (value) =>
        editor.change(id, { [name]: value }, typeof value === 'string' ? name : undefined),
      error: fault && problemText(fault),
      attention: pointer?.property === name ? pointer.count : 0,
    };
  }
  const columns = input('fields');

  return (
    <>
      <TextField label={t('label')} {...input('label')} />
      {hasOptions(type) && (
        <OptionsEditor
          label={t('options')}
          {...input('options')}
          onChange={(options, typedIn) => editor.change(id, { options }, typedIn)}
        />
      )}
      {type === 'calc' && (
        <FormulaEditor label={t('formula')} {...input('formula')} id={id} fields={fields} />
      )}
      <TextField label={t('help')} kind="growing" mark="optional" {...input('help')} />
      {limits && (
        <Row align="flex-start">
          <Column grow>
            <TextField
              label={t(limits === 'value' ? 'min' : 'fewest')}
              kind="number"
              {...input('min')}
            />
          </Column>
          <Column grow>
            <TextField
              label={t(limits === 'value' ? 'max' : 'most')}
              kind="number"
              {...input('max')}
            />
          </Column>
        </Row>
      )}
      {takesAnswer(type) && <Checkbox label={t('required')} {...input('required')} />}
      {type === 'check' && (
        <Checkbox label={t('critical')} hint={t('criticalHint')} {...input('critical')} />
      )}
      {isRemembered(type) && !groupId && (
        <Checkbox label={t('remember')} hint={t('rememberHint')} {...input('remember')} />
      )}
      <ConditionEditor label={t('showIf')} {...input('showIf')} field={field} fields={fields} />
      {type !== 'group' && (
        <Select
          label={t('type')}
          {...input('type')}
          options={types}
          clearable={false}
          onChange={(chosen) => editor.change(id, { type: chosen ?? type })}
        />
      )}
      {columns.error !== undefined && (
        <Revealed on={columns.attention}>
          <Notice tone="danger" message={columns.error} />
        </Revealed>
      )}
      <FieldActions {...placed} />
    </>
  );
}
