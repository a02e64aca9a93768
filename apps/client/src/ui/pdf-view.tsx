import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import { useTheme } from './theme';

export interface PdfViewProps {
  /** A file on the device. */
  uri: string;
  zoom: number;
  onError: () => void;
}

export function PdfView({ uri, zoom, onError }: PdfViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      scale={zoom}
      maxScale={4}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.page }}
    />
  );
}
