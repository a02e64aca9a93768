import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Text, TextLimit } from './text';
import { makeStyles, RADIUS } from './theme';

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.inkRaised,
    overflow: 'hidden',
  },
  small: { width: 44, height: 44 },
  large: { width: 88, height: 88 },
}));

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export interface AvatarProps {
  name: string;
  uri?: string;
  size?: 'small' | 'large';
}

/** A photo, or initials. It stands beside the name, so screen readers skip it. */
export function Avatar({ name, uri, size = 'small' }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, styles[size]]}>
      {uri ? (
        <Image source={{ uri }} style={styles[size]} />
      ) : (
        <TextLimit scale={1}>
          <Text variant={size === 'large' ? 'display' : 'strong'} color="onInk">
            {initialsOf(name)}
          </Text>
        </TextLimit>
      )}
    </View>
  );
}
