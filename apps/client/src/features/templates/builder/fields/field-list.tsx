import type { DraftField } from '@safety/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { IconButton, Text, useProblemText } from '../../../../ui';
import { Revealed } from '../../../../ui/inputs/field';
import { Fold } from '../../../../ui/layout/fold';
import type { Editor, EditorState } from '../model/editor';
import { everyField, peersOf, takesAnswer } from '../model/outline';
import { fieldsOn } from '../model/pages';
import { mistakesIn, type Verdict } from '../model/verdict';
import { useAnnouncePlace } from './announce-place';
import { ConditionSentence } from './condition-words';
import { FieldSettings } from './field-settings';
import { AddFieldButton, TYPE_ICONS } from './field-types';
import { useFieldStrings } from './strings';

/** These are so near the top of a card that its title can stay in view with them. */
const NEAR_THE_TOP = [undefined, 'label', 'options', 'formula'];

interface CardProps {
  editor: Editor;
  field: DraftField;
  /** The field that its condition asks about. */
  source?: DraftField;
  fault?: string;
  first: boolean;
  last: boolean;
  reveal?: number;
  settings: ReactNode;
  columns: ReactNode;
}

const FieldCard = memo(function FieldCard({
  editor,
  field,
  fault,
  ...props
}: CardProps): ReactNode {
  const t = useFieldStrings();
  const { id, type, showIf } = field;
  const label = field.label.trim() || t('unlabelled');
  const traits = [
    t(type),
    field.required && takesAnswer(type) && t('required'),
    field.critical && type === 'check' && t('critical'),
  ];
  const announcePlace = useAnnouncePlace(editor, field);
  function move(by: number): void {
    editor.move(field, by);
    announcePlace();
  }
  return (
    <Revealed on={props.reveal}>
      <Fold
        title={label}
        icon={TYPE_ICONS[type]}
        tone={fault ? 'danger' : undefined}
        leading={type === 'section'}
        open={Boolean(props.settings)}
        onToggle={() => editor.toggle(id)}
        nested={props.columns}
        summary={
          <>
            <Text variant="small" color="muted">
              {traits.filter(Boolean).join(' · ')}
            </Text>
            {showIf && props.source && <ConditionSentence showIf={showIf} source={props.source} />}
            {fault !== undefined && !props.settings && (
              <Text variant="label" color="danger">
                {fault}
              </Text>
            )}
          </>
        }
        accessory={
          <>
            <IconButton
              label={t('moveUp', { label })}
              icon={ArrowUp}
              disabled={props.first}
              onPress={() => move(-1)}
            />
            <IconButton
              label={t('moveDown', { label })}
              icon={ArrowDown}
              disabled={props.last}
              onPress={() => move(1)}
            />
          </>
        }
      >
        {props.settings}
      </Fold>
    </Revealed>
  );
});

interface Props {
  editor: Editor;
  state: EditorState;
  fields: DraftField[];
  page: number;
  verdict: Verdict;
}

/** A card for each field. A keystroke redraws only the open one, and those that it affects. */
export function FieldList({ editor, state, fields, page, verdict }: Props): ReactNode {
  const t = useFieldStrings();
  const problemText = useProblemText();
  const byId = new Map(everyField(fields).map((field) => [field.id, field]));

  function cards(siblings: DraftField[], groupId?: string): ReactNode {
    return (groupId ? siblings : fieldsOn(siblings, page)).map((field) => {
      const open = field.id === state.openId;
      const pointer = open && state.pointer?.id === field.id ? state.pointer : undefined;
      const found = verdict.ofFields.get(field.id) ?? {};
      const faults = open && state.fresh ? mistakesIn(found) : found;
      const [fault] = Object.values(faults);
      const peers = peersOf(field, siblings);
      return (
        <FieldCard
          key={field.id}
          editor={editor}
          field={field}
          source={byId.get(field.showIf?.fieldId ?? '')}
          fault={fault && problemText(fault)}
          first={field === peers[0]}
          last={field === peers.at(-1)}
          reveal={NEAR_THE_TOP.includes(pointer?.property) ? pointer?.count : undefined}
          settings={
            open && (
              <FieldSettings {...{ editor, field, fields, siblings, groupId, faults, pointer }} />
            )
          }
          columns={
            field.fields && (
              <>
                {cards(field.fields, field.id)}
                <AddFieldButton editor={editor} groupId={field.id} label={t('addColumn')} />
              </>
            )
          }
        />
      );
    });
  }

  return cards(fields);
}
