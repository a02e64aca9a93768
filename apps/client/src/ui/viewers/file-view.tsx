import { IMAGE_TYPES } from '@safety/contract';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { IconButton } from '../button';
import { PINNED_SCALE } from '../layout/room';
import { Notice } from '../status/notice';
import { useStrings } from '../strings';
import { Text, TextLimit } from '../text';
import { makeStyles, RADIUS, space } from '../theme';
import { PdfView, type PdfViewProps } from './pdf-view';

const MAX_ZOOM = 4;

const useStyles = makeStyles(({ colors, gutter }) => ({
  fill: { flex: 1 },
  inset: { padding: gutter },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS / 2, backgroundColor: colors.mutedTint },
}));

/** The usual margin, for a message on a screen that has none. */
export function Inset({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().inset}>{children}</View>;
}

/** Stands beside the file's name, so screen readers skip it. */
export function Thumbnail({ uri }: { uri: string | undefined }): ReactNode {
  return <Image aria-hidden source={uri ? { uri } : undefined} style={useStyles().thumbnail} />;
}

function ImageView({
  uri,
  zoom,
  label,
  toolbar,
  ...events
}: PdfViewProps & { label: string }): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  return (
    <>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal tabIndex={0}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              {...events}
              resizeMode="contain"
              style={{ width: width * zoom, height: height * zoom }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      {toolbar()}
    </>
  );
}

interface Props {
  uri: string;
  type: string;
  label: string;
  /** Told whether the file is on the screen, as against loading, unreadable or gone. */
  onShown?: (shown: boolean) => void;
}

/** Shows a picture or a PDF that is on the device. It fills its parent. */
export function FileView({ uri, type, label, onShown }: Props): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const [failed, setFailed] = useState(false);
  const onError = useCallback(() => setFailed(true), []);
  const [loaded, setLoaded] = useState(false);
  const onLoad = useCallback(() => setLoaded(true), []);
  useEffect(() => {
    onShown?.(loaded && !failed);
    return () => onShown?.(false);
  }, [onShown, loaded, failed]);
  const isImage = IMAGE_TYPES.includes(type);

  if (failed || !(isImage || type === 'application/pdf')) {
    return (
      <Inset>
        <Notice tone="danger" message={t('cannotShow')} />
      </Inset>
    );
  }
  const toolbar: PdfViewProps['toolbar'] = (control) => (
    <View style={styles.tools}>
      <TextLimit scale={PINNED_SCALE.bars}>
        <IconButton
          label={t('zoomOut')}
          icon={ZoomOut}
          disabled={zoom <= 1}
          onPress={() => setZoom(zoom - 0.5)}
        />
        <Text variant="stamp">{t('zoom', { percent: zoom * 100 })}</Text>
        <IconButton
          label={t('zoomIn')}
          icon={ZoomIn}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => setZoom(zoom + 0.5)}
        />
        {control}
      </TextLimit>
    </View>
  );
  const view = { uri, zoom, toolbar, onLoad, onError };
  return (
    <View style={styles.fill}>
      {isImage ? <ImageView {...view} label={label} /> : <PdfView {...view} />}
    </View>
  );
}
