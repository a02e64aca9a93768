import { addSubmissionNote, type SubmissionNoteWrite } from '@safety/contract';
import { answerWriter, type FieldDef, type FormValues } from '@safety/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useForm } from '../../../core';
import { FormDialog } from '../../../core/form-dialog';
import { Button, Select, TextField, useOverlays, useProblemText } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { useDetailStrings } from './strings';

type Kind = SubmissionNoteWrite['kind'];

interface Props {
  /** The submission's. */
  id: string;
  fields: readonly FieldDef[];
  values: FormValues;
}

function NoteDialog({
  id,
  fields,
  values,
  kind,
  close,
}: Props & { kind: Kind; close: () => void }): ReactNode {
  const t = useDetailStrings();
  const say = useProblemText();
  const write = useApiWrite();
  const { toast } = useOverlays();
  const [noteId] = useState(() => uuid());
  const form = useForm({
    schema: addSubmissionNote.body,
    initial: { id: noteId, kind, field: null as string | null, value: '', text: '' },
    async save(body) {
      await write(addSubmissionNote, { params: { id }, body });
      toast(t(`${kind}Added`));
      close();
    },
  });
  const correcting = kind === 'correction';
  const answers = fields.filter(({ type }) => type !== 'section');
  const chosen = answers.find(({ key }) => key === form.values.field);
  const answerAsText = answerWriter((message) => say({ message }), decimalMark());
  const original = chosen && answerAsText(chosen, values[chosen.key]);

  return (
    <FormDialog
      title={t(correcting ? 'addCorrection' : 'addComment')}
      submitLabel={t('add')}
      form={form}
      close={close}
    >
      {correcting && (
        <>
          <Select
            label={t('answer')}
            clearable={false}
            options={answers.map(({ key, label }) => ({ value: key, label }))}
            {...form.field('field')}
          />
          <TextField
            kind="growing"
            label={t('rightValue')}
            hint={chosen && (original ? t('original', { value: original }) : t('leftBlank'))}
            {...form.field('value')}
          />
        </>
      )}
      <TextField
        kind="paragraph"
        label={t(correcting ? 'reason' : 'comment')}
        hint={t('permanent')}
        {...form.field('text')}
      />
    </FormDialog>
  );
}

export function NoteButtons(props: Props): ReactNode {
  const t = useDetailStrings();
  const { ask } = useOverlays();
  const open = (kind: Kind): void =>
    void ask((close) => <NoteDialog {...props} kind={kind} close={close} />);
  return (
    <>
      <Button grow label={t('comment')} icon={MessageSquare} onPress={() => open('comment')} />
      <Button grow label={t('correct')} icon={PencilLine} onPress={() => open('correction')} />
    </>
  );
}
