import { Camera, CameraView } from 'expo-camera';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { onWake } from '../../platform/wake';

export type CameraProblem = 'refused' | 'missing' | 'failed';

export interface Abilities {
  torch: boolean;
  flip: boolean;
}

export interface Shutter {
  /** Answers the address of a JPEG on this device. */
  takePhoto: () => Promise<string>;
}

export interface CameraFeedProps {
  ref?: Ref<Shutter>;
  facing: 'back' | 'front';
  torch: boolean;
  /** Called again and again while a QR code is in view. */
  onCode?: (code: string) => void;
  onReady: (abilities: Abilities) => void;
  onProblem: (problem: CameraProblem) => void;
}

/** Asks for the camera, and fills its parent with the picture for as long as it is drawn. */
export function CameraFeed({ ref, facing, torch, onCode, ...on }: CameraFeedProps): ReactNode {
  const view = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);
  const report = useEffectEvent(on.onProblem);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : report('refused')),
      () => report('failed'),
    );
    // The person may be coming back from the settings, having allowed it there.
    return onWake(() => {
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAllowed(true),
        () => report('failed'),
      );
    });
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current) throw new Error('The camera is not running.');
      return (await view.current.takePictureAsync()).uri;
    },
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={torch}
      mute
      barcodeScannerSettings={onCode && { barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={() => on.onReady({ torch: facing === 'back', flip: true })}
      onMountError={() => on.onProblem('failed')}
    />
  );
}
