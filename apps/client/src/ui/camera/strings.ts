import { defineStrings } from '../language/define-strings';

export const useStrings = defineStrings('camera', {
  camera: 'Camera',
  starting: 'Starting the camera',
  close: 'Close the camera',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  toFront: 'Use the front camera',
  toBack: 'Use the back camera',
  shutter: 'Take the photo',
  taken: 'The photo that you took',
  retake: 'Retake',
  use: 'Use photo',
  refused: 'Camera access is turned off',
  whyScan: 'Scanning needs the camera to read a code, and keeps no picture.',
  whyPhoto: 'Taking a photo needs the camera.',
  allowOnPhone: 'Allow it for this app in the settings.',
  allowInBrowser:
    'To allow it, press the icon beside the address, open the site’s settings and set Camera to Allow.',
  openSettings: 'Open settings',
  missing: 'No camera found',
  missingMessage: 'Connect a camera, or choose a picture instead.',
  failed: 'The camera is not working',
  failedMessage: 'Another app may be using it. Close that and try again, or choose a picture.',
  tryAgain: 'Try again',
});
