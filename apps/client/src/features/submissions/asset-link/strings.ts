import { defineStrings } from '../../../ui';

export const useLinkStrings = defineStrings('asset-link', {
  asset: 'Which asset is this for?',
  assetHint: 'A failed critical check takes the asset that you choose out of service.',
  choose: 'Choose the asset',
  theAsset: 'this asset',
  tagNow: 'Stop using {{name}} and tag it now',
  tagNowMessage:
    'Put a “Do not use” tag on it and tell your supervisor. This failure is not reported until you submit the form.',
  unlinked: 'Stop, make it safe and tell your supervisor',
  unlinkedMessage:
    'If this is equipment, put a “Do not use” tag on it. This form is not linked to an asset, so it takes nothing out of service.',
  stoppedTitle: 'Out of service',
  stopped: 'Tag {{name}} now',
  stoppedMessage:
    'Put a “Do not use” tag on it and tell your supervisor. Others cannot know that it is out of service until this device and theirs have synced.',
  unlinkedTitle: 'A critical check failed',
  understood: 'Got it',
});
