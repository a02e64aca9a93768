import type { DraftField } from '@safety/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, Row } from '../../../../ui';
import { usePick } from '../../../../ui/select';
import type { Editor } from '../model/editor';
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

  async function move(): Promise<void> {
    const places = siblings
      .filter((other) => other !== field)
      .map(({ label }) => t('after', { label: label || t('unlabelled') }));
    const options = [t('toTop'), ...places].map((label, index) => ({
      value: String(index),
      label,
    }));
    const from = siblings.indexOf(field);
    const to = await pick({ label: t('moveTo'), options, value: String(from) });
    if (to === undefined) return;
    editor.move(field.id, Number(to) - from);
    editor.pointAt(field.id);
  }

  return (
    <Row gap="sm" wrap>
      <AddFieldButton editor={editor} groupId={groupId} afterId={field.id} label={t('addBelow')} />
      <Button
        grow
        label={t('duplicate')}
        icon={Copy}
        onPress={() => editor.duplicate(field, t('copyOf', { label: field.label }))}
      />
      <Button grow label={t('moveTo')} icon={ArrowUpDown} onPress={() => void move()} />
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
