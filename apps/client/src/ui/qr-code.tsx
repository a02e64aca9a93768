import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in dark mode too, with the quiet margin that scanners need. */
export function QrCode({
  label,
  value,
  size = 240,
  sturdy,
}: {
  label: string;
  value: string;
  size?: number;
  /** Still reads with a quarter of its content lost, at the cost of finer squares. */
  sturdy?: boolean;
}): ReactNode {
  const { modules, path } = useMemo(() => {
    const { data } = encode(value, { ecc: sturdy ? 'Q' : 'M', border: 4 });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { modules: data.length, path: squares.join('') };
  }, [value, sturdy]);
  // About `size`, but a whole number of pixels to each square, so that no edge is blurred.
  const side = Math.max(2, Math.round(size / modules)) * modules;
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
