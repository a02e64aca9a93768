import { MAX_DESCRIPTION_LENGTH } from '@safety/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Button, Column, IconButton, Row, Text, TextField } from '../../ui';
import type { Standing } from './consultation';
import { useStrings } from './strings';

/** Keeps what the person wrote with their draft, so that it survives whatever the answers do. */
export interface DescriptionKeeper {
  readonly draft: { description?: string };
  readonly subscribe: (listener: () => void) => () => void;
  edit(edit: <Draft extends object>(draft: Draft) => Draft): void;
}

interface Props {
  keeper: DescriptionKeeper;
  /** There is no use in asking at present. What was written stays in view. */
  barred: boolean;
  standing: Standing;
  ask: (description: string) => Promise<void>;
}

export function Question({ keeper, barred, standing, ask }: Props): ReactNode {
  const t = useStrings();
  const text = useSyncExternalStore(keeper.subscribe, () => keeper.draft.description ?? '');
  const [editing, setEditing] = useState(false);
  const [attention, setAttention] = useState(0);
  const { asking, found } = standing;
  const tooLong = text.length > MAX_DESCRIPTION_LENGTH;
  const blank = text.trim() === '';

  function edit(): void {
    setEditing(true);
    setAttention(attention + 1);
  }

  function submit(): void {
    if (blank || tooLong) return edit();
    setEditing(false);
    void ask(text);
  }

  if (barred && !text) return null;
  // Folded, so that on a phone the first suggestion is in view.
  if (found && !editing) {
    return (
      <Row gap="xs">
        <Column grow>
          <Text variant="small" color="muted" numberOfLines={3}>
            {text}
          </Text>
        </Column>
        <IconButton label={t('edit')} icon={Pencil} onPress={edit} />
      </Row>
    );
  }
  const missing = blank && attention > 0 ? t('describeFirst') : undefined;
  return (
    <>
      <TextField
        kind="paragraph"
        label={t('describe')}
        hint={t('describeHint')}
        error={tooLong ? t('tooLong', { max: MAX_DESCRIPTION_LENGTH }) : missing}
        attention={attention}
        value={text}
        onChange={(description) => keeper.edit((draft) => ({ ...draft, description }))}
      />
      <Button
        variant="primary"
        label={t(asking ? 'asking' : 'ask')}
        icon={Sparkles}
        busy={asking}
        disabled={barred}
        onPress={submit}
      />
    </>
  );
}
