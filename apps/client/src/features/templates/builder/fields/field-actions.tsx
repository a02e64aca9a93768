import type { DraftField } from '@safety/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, Row } from '../../../../ui';
import { usePick } from '../../../../ui/inputs/select';
import type { Editor } from '../model/editor';
import { peersOf } from '../model/outline';
import { useAnnouncePlace } from './announce-place';
import { AddFieldButton } from './field-types';
import { useFieldStrings } from './strings';

export interface FieldInPlace {
  editor: Editor;
  field: DraftField;
  /** The list that it is in: the form's fields, or its group's. */
  siblings: DraftField[];
  groupId?: string;
}

export function FieldActions({ editor, field, siblings, groupId }: FieldInPlace): ReactNode {
  const t = useFieldStrings();
  const pick = usePick();
  const announcePlace = useAnnouncePlace(editor, field);

  const isSection = field.type === 'section';
  const peers = peersOf(field, siblings);

  async function move(how: 'moveTo' | 'moveHeading' | 'moveSection'): Promise<void> {
    const whole = how === 'moveSection';
    const among = whole ? peers : siblings;
    const places = among
      .filter((other) => other !== field)
      .map(({ label }) => t('after', { label: label || t('unlabelled') }));
    const options = [t(whole ? 'firstSection' : 'toTop'), ...places].map((label, index) => ({
      value: String(index),
      label,
    }));
    const from = among.indexOf(field);
    const to = await pick({ label: t(how), options, value: String(from) });
    if (to === undefined) return;
    if (whole) editor.move(field, Number(to) - from);
    else editor.moveAlone(field.id, Number(to) - from);
    editor.pointAt(field.id);
    announcePlace();
  }

  const moveButton = (how: Parameters<typeof move>[0]): ReactNode => (
    <Button grow label={t(how)} icon={ArrowUpDown} onPress={() => void move(how)} />
  );

  return (
    <Row gap="sm" wrap>
      <AddFieldButton editor={editor} groupId={groupId} afterId={field.id} label={t('addBelow')} />
      <Button
        grow
        label={t('duplicate')}
        icon={Copy}
        onPress={() => editor.duplicate(field, t('copyOf', { label: field.label }))}
      />
      {isSection && peers.length > 1 && moveButton('moveSection')}
      {moveButton(isSection ? 'moveHeading' : 'moveTo')}
      <Button
        grow
        variant="caution"
        label={t('delete')}
        icon={Trash}
        onPress={() => editor.remove(field)}
      />
    </Row>
  );
}
