import { SECOND } from '@safety/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LiveRegion } from '../status/live-region';
import { Text } from '../text';

const styles = StyleSheet.create({
  unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});

interface Props {
  words: string | undefined;
  setWords: (words: string | undefined) => void;
}

/** Words for a screen reader alone. They leave again, so that nobody comes upon them later. */
export function Announcer({ words, setWords }: Props): ReactNode {
  useEffect(() => {
    const timer = words ? setTimeout(() => setWords(undefined), 2 * SECOND) : undefined;
    return () => clearTimeout(timer);
  }, [words, setWords]);
  return (
    <LiveRegion words={words} style={styles.unseen}>
      {words ? <Text>{words}</Text> : null}
    </LiveRegion>
  );
}
