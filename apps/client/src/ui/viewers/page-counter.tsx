import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { TextField } from '../inputs/text-field';
import { defineStrings } from '../language/define-strings';
import { Dialog, useOverlays } from '../overlays/dialog';
import { useStrings as useKitStrings } from '../strings';
import { Text } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { Touchable } from '../touchable';

const useStrings = defineStrings('page-counter', {
  title: 'Go to page',
  number: 'Page number',
  go: 'Go',
  range: 'Enter a number from 1 to {{pages}}.',
});

const useStyles = makeStyles(({ target }) => ({
  counter: {
    minHeight: target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
}));

function PageDialog({
  pages,
  close,
}: {
  pages: number;
  close: (page?: number) => void;
}): ReactNode {
  const t = useStrings();
  const kit = useKitStrings();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  function go(): void {
    const page = Number(typed);
    if (Number.isInteger(page) && page >= 1 && page <= pages) close(page);
    else setError(t('range', { pages }));
  }
  return (
    <Dialog
      title={t('title')}
      actions={
        <>
          <Button grow label={kit('cancel')} onPress={() => close()} />
          <Button grow variant="primary" label={t('go')} onPress={go} />
        </>
      }
    >
      <TextField
        kind="number"
        label={t('number')}
        value={typed}
        onChange={setTyped}
        onSubmit={go}
        error={error}
      />
    </Dialog>
  );
}

interface Props {
  page: number;
  pages: number;
  onGo: (page: number) => void;
}

/** Says which of a PDF's several pages is in view, and offers to go to another. */
export function PageCounter({ page, pages, onGo }: Props): ReactNode {
  const kit = useKitStrings();
  const styles = useStyles();
  const { ask } = useOverlays();
  async function askForPage(): Promise<void> {
    const chosen = await ask<number>((close) => <PageDialog pages={pages} close={close} />);
    if (chosen) onGo(chosen);
  }
  if (pages < 2) return null;
  return (
    <Touchable onPress={() => void askForPage()} style={styles.counter}>
      <Text variant="label" color="primary">
        {kit('page', { page, pages })}
      </Text>
    </Touchable>
  );
}
