import { defineStrings } from '../../ui';

export const useStrings = defineStrings('home', {
  title: 'Home',
  sync: 'This device',
});
