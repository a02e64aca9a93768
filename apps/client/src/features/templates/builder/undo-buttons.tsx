import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import type { Editor, EditorState } from './model/editor';
import { useStrings } from './strings';

const BUTTONS = [
  ['undo', 'past', Undo2],
  ['redo', 'future', Redo2],
] as const;

export function UndoButtons({ editor, state }: { editor: Editor; state: EditorState }): ReactNode {
  const t = useStrings();
  return BUTTONS.map(([name, toward, icon]) => (
    <IconButton
      key={name}
      label={t(name)}
      icon={icon}
      disabled={state[toward].length === 0}
      onPress={() => editor.travel(toward)}
    />
  ));
}
