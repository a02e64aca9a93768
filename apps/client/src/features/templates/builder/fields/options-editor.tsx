import { PAGE_SIZE, type DraftField } from '@safety/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useForm } from '../../../../core';
import { FormDialog } from '../../../../core/form-dialog';
import {
  Button,
  Column,
  Field,
  IconButton,
  Row,
  TextField,
  useOverlays,
  type InputProps,
} from '../../../../ui';
import { ControlGroup } from '../../../../ui/inputs/field';
import { insertAt, optionsIn, shifted } from '../model/edits';
import { useFieldStrings } from './strings';

type Options = DraftField['options'];

const pasteSchema = z.object({ list: z.string().trim().min(1) });

function PasteDialog({ close }: { close: (list?: string) => void }): ReactNode {
  const t = useFieldStrings();
  const form = useForm({
    schema: pasteSchema,
    initial: { list: '' },
    save: ({ list }) => Promise.resolve(close(list)),
  });
  return (
    <FormDialog
      title={t('pasteList')}
      form={form}
      submitLabel={t('addOptions')}
      close={() => close()}
    >
      <TextField label={t('pasted')} kind="paragraph" {...form.field('list')} />
    </FormDialog>
  );
}

interface Props extends InputProps<Options> {
  /** `typedIn` names the option whose text is being typed. */
  onChange: (options: Options, typedIn?: string) => void;
}

export function OptionsEditor({ value: options, onChange, ...field }: Props): ReactNode {
  const t = useFieldStrings();
  const { ask } = useOverlays();
  const [addedId, setAddedId] = useState<string>();
  const [limit, setLimit] = useState(PAGE_SIZE);

  function addAt(index: number): void {
    const id = uuid();
    onChange(insertAt(options, index, { id, text: '' }));
    setAddedId(id);
    setLimit(Math.max(limit, index) + 1);
  }
  function addList(list: string | undefined): void {
    if (list) onChange([...options.filter(({ text }) => text), ...optionsIn(list, options)]);
  }
  const reword = (id: string, text: string): void =>
    onChange(
      options.map((option) => (option.id === id ? { id, text } : option)),
      id,
    );

  const rows = options.slice(0, limit).map(({ id, text }, index) => {
    const label = t('option', { number: index + 1 });
    return (
      <Row key={id} gap="none">
        <Column grow>
          <TextField
            unlabelled
            label={label}
            value={text}
            attention={id === addedId ? 1 : 0}
            onChange={(typed) => reword(id, typed)}
            onSubmit={() => addAt(index + 1)}
          />
        </Column>
        <IconButton
          label={t('moveUp', { label })}
          icon={ArrowUp}
          disabled={index === 0}
          onPress={() => onChange(shifted(options, id, -1))}
        />
        <IconButton
          label={t('remove', { label })}
          icon={X}
          onPress={() => onChange(options.filter((option) => option.id !== id))}
        />
      </Row>
    );
  });

  return (
    <Field {...field}>
      {(control) => (
        <ControlGroup {...control}>
          {rows}
          <Row gap="sm" wrap>
            {options.length > limit && (
              <Button
                label={t('allOptions', { count: options.length })}
                onPress={() => setLimit(Infinity)}
              />
            )}
            <Button label={t('addOption')} icon={Plus} onPress={() => addAt(options.length)} />
            <Button
              label={t('pasteList')}
              icon={ClipboardPaste}
              onPress={() =>
                void ask<string>((close) => <PasteDialog close={close} />).then(addList)
              }
            />
            {options.length === 0 && (
              <Button label={t('yesNo')} onPress={() => addList(`${t('yes')}\n${t('no')}`)} />
            )}
          </Row>
        </ControlGroup>
      )}
    </Field>
  );
}
