import type { DraftContent } from '@safety/contract';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button, Empty, Notice, Section, useProblemText } from '../../../ui';
import { Revealed } from '../../../ui/inputs/field';
import { usePick } from '../../../ui/inputs/select';
import { FieldList } from './fields/field-list';
import { AddFieldButton, useFieldOption } from './fields/field-types';
import { useFieldStrings } from './fields/strings';
import { FormSettings } from './form-settings';
import type { Editor, EditorState } from './model/editor';
import { everyField } from './model/outline';
import { lastPage } from './model/pages';
import type { Verdict } from './model/verdict';
import { Pager } from './pager';
import { useStrings } from './strings';

interface Props {
  editor: Editor;
  state: EditorState;
  content: DraftContent;
  page: number;
  verdict: Verdict;
  /** Publishing was refused, so what the form still lacks is now a mistake. */
  refused: boolean;
}

export function BuildPane({ editor, state, content, page, verdict, refused }: Props): ReactNode {
  const t = useStrings();
  const words = useFieldStrings();
  const problemText = useProblemText();
  const pick = usePick();
  const optionFor = useFieldOption();
  const { fields } = content;
  const { pointer } = state;
  const faults = refused ? verdict.ofForm : {};
  const pager = <Pager fields={fields} page={page} onTurn={editor.turnTo} />;

  async function find(): Promise<void> {
    const options = everyField(fields).map(optionFor);
    const id = await pick({ label: t('find'), options });
    if (id) editor.pointAt(id);
  }
  const finder = (
    <Button variant="quiet" label={t('find')} icon={Search} onPress={() => void find()} />
  );

  return (
    <>
      <FormSettings editor={editor} content={content} faults={faults} pointer={pointer} />
      <Revealed on={pointer?.property === 'fields' && !pointer.id ? pointer.count : 0}>
        <Section title={t('fields')} action={lastPage(fields) > 0 && finder}>
          {faults.fields && (
            <Notice
              tone="danger"
              message={fields.length > 0 ? problemText(faults.fields) : t('needsField')}
            />
          )}
          {fields.length === 0 && (
            <Empty icon={ListPlus} title={t('noFields')} message={t('noFieldsHint')} />
          )}
          {pager}
          <FieldList editor={editor} state={state} fields={fields} page={page} verdict={verdict} />
          {pager}
          <AddFieldButton editor={editor} label={words('addField')} />
        </Section>
      </Revealed>
    </>
  );
}
