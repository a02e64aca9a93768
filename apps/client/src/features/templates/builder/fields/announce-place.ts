import type { DraftField } from '@safety/contract';
import { useOverlays } from '../../../../ui';
import type { Editor } from '../model/editor';
import { groupOf } from '../model/outline';
import { useFieldStrings } from './strings';

/** Returns a function that tells a screen reader where a move has left the field. */
export function useAnnouncePlace(editor: Editor, { id, label }: DraftField): () => void {
  const t = useFieldStrings();
  const { announce } = useOverlays();
  return () => {
    const siblings = groupOf(editor.fields, id)?.fields ?? editor.fields;
    const place = siblings.findIndex((one) => one.id === id) + 1;
    announce(t('movedTo', { label: label.trim() || t('unlabelled'), place, all: siblings.length }));
  };
}
