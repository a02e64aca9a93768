import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { Announced } from './status/live-region';
import {
  enlarged,
  fonts,
  makeStyles,
  ThemeContext,
  useTheme,
  type Colors,
  type Theme,
} from './theme';

/** Text that is large already grows only once a heading would overtake it. */
function growthOf(size: number, { fontSize, fontScale }: Theme): number {
  return Math.max(1, fontScale * Math.min(1, (fontSize + 2) / size));
}

const useStyles = makeStyles((theme) => {
  const { fontSize } = theme;
  function face(
    fontFamily: string,
    size: number,
    leading = 1.35,
  ): TextStyle & { fontSize: number } {
    const drawn = enlarged(size, growthOf(size, theme));
    return { fontFamily, fontSize: drawn, lineHeight: Math.round(drawn * leading), flexShrink: 1 };
  }
  return {
    display: { ...face(fonts.strong, 34, 1.18), letterSpacing: -0.6 },
    title: { ...face(fonts.strong, 22), letterSpacing: -0.2 },
    heading: face(fonts.strong, fontSize + 2),
    body: face(fonts.regular, fontSize),
    strong: face(fonts.strong, fontSize),
    small: face(fonts.regular, fontSize - 2),
    label: face(fonts.strong, fontSize - 2),
    tab: { ...face(fonts.strong, 11.5), letterSpacing: -0.1 },
    /** Dates and figures, as stamped on a tag. */
    stamp: face(fonts.mono, fontSize - 2),
    countdown: { ...face(fonts.mono, 56, 1.15), letterSpacing: -2 },
    eyebrow: { ...face(fonts.mono, fontSize - 3), letterSpacing: 0.8, textTransform: 'uppercase' },
  };
});

interface Props extends Pick<
  TextProps,
  'children' | 'id' | 'numberOfLines' | 'selectable' | 'aria-live'
> {
  variant?: keyof ReturnType<typeof useStyles>;
  color?: keyof Colors;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  level,
  centered,
  numberOfLines,
  ...props
}: Props): ReactNode {
  const face = useStyles()[variant];
  const theme = useTheme();
  // Enlarged text gets no more width on a phone, so it gets more lines.
  const stretch = theme.layout === 'phone' ? theme.fontScale : 1;
  const text = (
    <NativeText
      {...props}
      {...(level && { role: 'heading', 'aria-level': level })}
      numberOfLines={numberOfLines && Math.round(numberOfLines * stretch)}
      maxFontSizeMultiplier={growthOf(face.fontSize, theme)}
      style={[face, { color: theme.colors[color] }, centered && { textAlign: 'center' }]}
    />
  );
  if (!props['aria-live'] || typeof props.children !== 'string') return text;
  return (
    <>
      <Announced words={props.children} />
      {text}
    </>
  );
}

/** Limits how far enlarged text grows, in a bar that never scrolls away or a box of one size. */
export function TextLimit({ scale, children }: PropsWithChildren<{ scale: number }>): ReactNode {
  const theme = useTheme();
  const limited = useMemo(
    () => (theme.fontScale > scale ? { ...theme, fontScale: scale } : theme),
    [theme, scale],
  );
  return <ThemeContext value={limited}>{children}</ThemeContext>;
}
