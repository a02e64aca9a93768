import type { Abilities, CameraFeedProps, CameraProblem } from './camera-feed';

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'refused',
  SecurityError: 'refused',
  NotFoundError: 'missing',
};

interface Request extends Pick<CameraFeedProps, 'facing' | 'onProblem'> {
  /** The browser gives the nearest that the camera has. */
  size: { width: number; height: number };
  onPlaying: (track: MediaStreamTrack) => void;
}

/** Plays the camera in `video` until the returned function is called, however early that is. */
export function openCamera(
  video: HTMLVideoElement,
  { facing, size, onPlaying, onProblem }: Request,
): () => void {
  let closed = false;
  let track: MediaStreamTrack | undefined;

  async function start(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { ...size, facingMode: facing === 'back' ? 'environment' : 'user' },
    });
    [track] = stream.getVideoTracks();
    if (closed || !track) return track?.stop();
    // Unplugged, or taken away by the system. Our own `stop` raises no event.
    track.onended = () => onProblem('failed');
    video.srcObject = stream;
    await video.play();
    if (!closed) onPlaying(track);
  }

  start().catch(({ name }: Error) => closed || onProblem(PROBLEMS[name] ?? 'failed'));
  return () => {
    closed = true;
    track?.stop();
  };
}

function hasTorch(track: Partial<MediaStreamTrack>): boolean {
  const capabilities = track.getCapabilities?.() ?? {};
  return 'torch' in capabilities && Boolean(capabilities.torch);
}

export async function abilitiesOf(track: MediaStreamTrack): Promise<Abilities> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const cameras = devices.filter(({ kind }) => kind === 'videoinput');
  // Webcams have no front or back to switch between.
  const hasSides = Boolean(track.getSettings().facingMode);
  return { torch: hasTorch(track), flip: hasSides && cameras.length > 1 };
}

export function setTorch(track: MediaStreamTrack, torch: boolean): void {
  if (!hasTorch(track)) return;
  // A hot or nearly flat phone refuses, and the camera goes on without the light.
  track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => null);
}
