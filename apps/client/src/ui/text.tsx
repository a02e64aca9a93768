import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { Announced } from './status/live-region';
import { fonts, makeStyles, useTheme, type Colors } from './theme';

const useStyles = makeStyles(({ fontSize }) => {
  const face = (fontFamily: string, size: number): object => ({
    fontFamily,
    fontSize: size,
    lineHeight: Math.round(size * 1.35),
    flexShrink: 1,
  });
  return {
    display: { ...face(fonts.strong, 34), lineHeight: 40, letterSpacing: -0.6 },
    title: { ...face(fonts.strong, 22), letterSpacing: -0.2 },
    heading: face(fonts.strong, fontSize + 2),
    body: face(fonts.regular, fontSize),
    strong: face(fonts.strong, fontSize),
    small: face(fonts.regular, fontSize - 2),
    label: face(fonts.strong, fontSize - 2),
    tab: { ...face(fonts.strong, 11.5), letterSpacing: -0.1 },
    /** Dates and figures, as stamped on a tag. */
    stamp: face(fonts.mono, fontSize - 2),
    countdown: { ...face(fonts.mono, 56), lineHeight: 64, letterSpacing: -2 },
    eyebrow: { ...face(fonts.mono, fontSize - 3), letterSpacing: 0.8, textTransform: 'uppercase' },
  };
});

interface Props extends Pick<
  TextProps,
  'children' | 'id' | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier' | 'aria-live'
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
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = (
    <NativeText
      {...props}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles[variant], { color: colors[color] }, centered && { textAlign: 'center' }]}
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
