import { defineStrings } from '../ui';

export const useStrings = defineStrings('core', {
  en: {
    offline: 'Offline. What you save is sent when the connection returns.',
    queued: 'Queued',
    syncing: 'Syncing',
    synced: 'Synced',
    failed: 'Failed',
    syncNow: 'Sync now',
    allSent: 'Nothing waiting to sync',
    unsynced_one: '{{count}} unsynced item',
    unsynced_other: '{{count}} unsynced items',
    refused_one: '{{count}} was refused and needs your attention.',
    refused_other: '{{count}} were refused and need your attention.',
    updatedAt: 'Updated {{time}}',
    pullFailed: 'The latest changes could not be fetched or stored.',
    unprotected:
      'This browser may clear unsent work if the device runs short of space. Sync soon, or install the app from the browser’s menu.',
    setAside_one:
      '{{count}} saved item could not be read and was set aside. Your other work is safe.',
    setAside_other:
      '{{count}} saved items could not be read and were set aside. Your other work is safe.',
    understood: 'Understood',
    firstPull: 'Getting your records',
    firstPullFailed:
      'Your records could not be fetched or stored. Check the connection and the free space on this device.',
    tryAgain: 'Try again',
    photo: 'Photo',
    pdf: 'PDF document',
    file: 'File',
    notOnDevice: 'Not on this device yet',
    downloading: 'Downloading',
    view: 'View',
    takePhoto: 'Take photo',
    choosePhoto: 'Choose photo',
    chooseFile: 'Choose file',
    removeFile: 'Remove {{name}}',
    removeQuestion: 'Remove this file?',
    remove: 'Remove',
    wrongType: 'This kind of file cannot be attached here.',
    tooLarge: 'This file is over the limit of {{limit}}.',
    unreadablePhoto: 'This photo cannot be read. Try a JPEG or PNG.',
    cameraRefused:
      'The camera is turned off for this app. Allow it in the device’s settings, or choose a photo.',
    notFound: 'Page not found',
    notFoundMessage: 'This address leads nowhere. It may have been mistyped.',
    goHome: 'Go to Home',
    crashed: 'Something went wrong',
    crashedMessage: 'Everything that was saved is still on this device.',
    updateReady: 'A new version is ready.',
    reload: 'Reload',
  },
});
