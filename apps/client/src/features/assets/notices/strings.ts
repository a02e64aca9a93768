import { defineStrings } from '../../../ui';

/** What Home and a linked form draw. */
export const useNoticeStrings = defineStrings('asset-notices', {
  asset: 'Asset',
  open: 'Open asset',
  serialIs: 'Serial {{serial}}',
  unknownAsset: 'an asset that is not on this device',
  notHere: 'This form is for an asset that is not on this device, so its status is not known.',
  isRetired: 'This asset has been retired.',

  doNotUse: 'Out of service. Do not use it.',
  stopLine: '{{reason}}\n{{name}}, {{time}}',
  tagIt: 'Tag {{name}} now',
  tagItMessage:
    'Only this device knows that it is out of service. Put a “Do not use” tag on it and tell your supervisor. Others see it once this device has synced.',
  subStopped_one: 'A sub-asset is out of service',
  subStopped_other: '{{count}} sub-assets are out of service',
  parentStopped: 'It is part of {{name}}, which is out of service.',

  youLack: 'You lack the certificate for this asset',
  theyLack: '{{name}} lacks the certificate for this asset',
  requires: 'It requires a verified, current “{{type}}”.',
  unverified: 'The one on record has not been verified yet.',
  rejected: 'The one on record was rejected.',
  upcoming: 'The one on record has not begun yet.',
  expired: 'The one on record has expired.',
  holds: '{{name}} has a verified, current “{{type}}”.',
  checking: 'Checking whether {{name}} has “{{type}}”…',
  cannotCheck:
    'This asset requires “{{type}}”. This device cannot check right now whether {{name}} has it, so ask to see it.',

  lost: 'Your edit of {{name}} was replaced',
  lostMessage:
    'It crossed with a later edit from another device. This is what you changed on {{time}}.',
  redo: 'Apply again',
  understood: 'Got it',
  editRefused: 'The server did not accept your change to {{name}}',
  stopRefused: 'The server did not take {{name}} out of service',
  returnRefused: 'The server did not return {{name}} to service',

  name: 'Name',
  tag: 'Tag',
  serial: 'Serial number',
  assignedUserId: 'Assigned to',
  parentId: 'Part of',
  formTemplateIds: 'Forms',
  requiredTypeId: 'Required certificate',
  retired: 'Retired',
  change: '{{what}}: {{from}} → {{to}}',
  none: 'none',
  nobody: 'nobody',
  yes: 'Yes',
  no: 'No',
  retiredForm: 'a retired form',
  unknown: 'unknown',
});
