import { defineStrings } from '../../ui';

export const useStrings = defineStrings('home', {
  title: 'Home',
  myQr: 'Show my code',
  sync: 'This device',
});
