import { defineStrings } from '../../../ui';

export const usePlayerStrings = defineStrings('course-player', {
  frame: 'Course content',
  contents: 'Contents',
  position: 'Contents · {{number}} of {{total}}',
  previous: 'Previous',
  next: 'Next',
  done: 'Done',
  preview: 'Preview · nothing is recorded',
  notDownloaded:
    'This course is not on this device. Connect to open it, or to download it for offline.',
  didNotOpen:
    'The course could not be opened. What you had saved is kept. Check your connection and try again.',
  tryAgain: 'Try again',
  notSaved: 'Not saved. This device may be out of space: free some, then save again.',
  saveAgain: 'Save again',
  leaveQuestion: 'Leave without saving?',
  leaveMessage: 'Your latest progress could not be saved, and will be lost.',
  leave: 'Leave',
});
