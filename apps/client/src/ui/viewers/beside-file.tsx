import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../layout/card';
import { SideBySide } from '../layout/layout';
import { useTheme } from '../theme';

interface Props {
  details: ReactNode;
  /** A viewer, which fills its frame. */
  file: ReactNode;
  noFile?: ReactNode;
  /** What comes after both. */
  children?: ReactNode;
}

/** Details to compare with a file: beside it at a desk, and right above it elsewhere. */
export function BesideFile({ details, file, noFile, children }: Props): ReactNode {
  const atDesk = useTheme().layout === 'desk';
  const height = useWindowDimensions().height * (atDesk ? 0.83 : 0.55);
  const framed = file ? (
    <Card flush>
      <View style={{ height }}>{file}</View>
    </Card>
  ) : (
    noFile
  );
  return (
    <SideBySide
      weight={0.7}
      first={
        <>
          {details}
          {atDesk && children}
        </>
      }
      second={
        <>
          {framed}
          {!atDesk && children}
        </>
      }
    />
  );
}
