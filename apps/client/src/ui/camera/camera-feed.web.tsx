// expo-camera's browser view asks for no size, so its photos are 640 by 480, and it leaves the
// camera on if it is closed while starting.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { abilitiesOf, openCamera, setTorch } from './camera-stream.web';
import { readCode } from '../../platform/qr-reader.web';
import type { CameraFeedProps } from './camera-feed';

const SCAN_EVERY_MS = 150;

function onVisibilityChange(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

export function CameraFeed({ ref, facing, torch, onCode, ...on }: CameraFeedProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [playing, setPlaying] = useState<MediaStreamTrack>();
  const hidden = useSyncExternalStore(onVisibilityChange, () => document.hidden);
  const scans = onCode !== undefined;
  const ready = useEffectEvent(on.onReady);
  const report = useEffectEvent(on.onProblem);
  const found = useEffectEvent((code: string) => onCode?.(code));

  useEffect(() => {
    if (hidden || !video.current) return;
    return openCamera(video.current, {
      facing,
      size: scans ? { width: 1280, height: 960 } : { width: 2048, height: 1536 },
      onPlaying: setPlaying,
      onProblem: (problem) => report(problem),
    });
  }, [facing, scans, hidden]);

  useEffect(() => {
    if (playing) void abilitiesOf(playing).then((abilities) => ready(abilities));
  }, [playing]);

  useEffect(() => {
    if (playing) setTorch(playing, torch);
  }, [playing, torch]);

  useEffect(() => {
    if (!scans || !playing) return;
    const isLive = (): boolean => playing.readyState === 'live';
    async function scan(): Promise<void> {
      while (video.current && isLive()) {
        const code = await readCode(video.current);
        if (code !== undefined && isLive()) found(code);
        await new Promise((resume) => setTimeout(resume, SCAN_EVERY_MS));
      }
    }
    scan().catch(() => isLive() && report('failed'));
  }, [playing, scans]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!video.current) throw new Error('The camera is not running.');
      const frame = await createImageBitmap(video.current);
      const { width, height } = frame;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
  }));

  const mirrored = playing?.getSettings().facingMode === 'user';
  return (
    <video
      ref={video}
      aria-hidden
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: scans ? 'cover' : 'contain',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
