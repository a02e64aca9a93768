import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { useTheme } from '../theme';
import { PageCounter } from './page-counter';

export interface PdfViewProps {
  /** A file on the device. */
  uri: string;
  zoom: number;
  /** Draws the bar under the file, with any control that this kind of file adds. */
  toolbar: (control?: ReactNode) => ReactNode;
  onLoad: () => void;
  onError: () => void;
}

export function PdfView({ uri, zoom, toolbar, onLoad, onError }: PdfViewProps): ReactNode {
  const { colors } = useTheme();
  const pdf = useRef<PdfRef>(null);
  const [place, setPlace] = useState({ page: 1, pages: 0 });
  // iOS goes back to the `page` prop whenever another prop changes, as on zooming.
  const [chosen, setChosen] = useState(1);
  function goTo(page: number): void {
    setChosen(page);
    pdf.current?.setPage(page);
  }
  return (
    <View style={{ flex: 1 }}>
      <Pdf
        ref={pdf}
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={0}
        page={chosen}
        scale={zoom}
        maxScale={4}
        onLoadComplete={(pages) => {
          setPlace(({ page }) => ({ page, pages }));
          onLoad();
        }}
        onPageChanged={(page, pages) => setPlace({ page, pages })}
        onError={onError}
        style={{ flex: 1, backgroundColor: colors.page }}
      />
      {toolbar(<PageCounter {...place} onGo={goTo} />)}
    </View>
  );
}
