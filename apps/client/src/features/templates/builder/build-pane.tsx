import type { DraftContent } from '@safety/contract';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { Empty, Notice, Section, useProblemText } from '../../../ui';
import { Revealed } from '../../../ui/field';
import { FieldList } from './fields/field-list';
import { AddFieldButton } from './fields/field-types';
import { useFieldStrings } from './fields/strings';
import { FormSettings } from './form-settings';
import type { Editor, EditorState } from './model/editor';
import type { Verdict } from './model/verdict';
import { useStrings } from './strings';

interface Props {
  editor: Editor;
  state: EditorState;
  content: DraftContent;
  verdict: Verdict;
  /** Publishing was refused, so what the form still lacks is now a mistake. */
  refused: boolean;
}

export function BuildPane({ editor, state, content, verdict, refused }: Props): ReactNode {
  const t = useStrings();
  const words = useFieldStrings();
  const problemText = useProblemText();
  const { fields } = content;
  const { pointer } = state;
  const faults = refused ? verdict.ofForm : {};
  return (
    <>
      <FormSettings editor={editor} content={content} faults={faults} pointer={pointer} />
      <Section title={t('fields')}>
        {faults.fields && (
          <Revealed on={pointer?.property === 'fields' && !pointer.id ? pointer.count : 0}>
            <Notice
              tone="danger"
              message={fields.length > 0 ? problemText(faults.fields) : t('needsField')}
            />
          </Revealed>
        )}
        {fields.length === 0 && (
          <Empty icon={ListPlus} title={t('noFields')} message={t('noFieldsHint')} />
        )}
        <FieldList editor={editor} state={state} fields={fields} verdict={verdict} />
        <AddFieldButton editor={editor} label={words('addField')} />
      </Section>
    </>
  );
}
