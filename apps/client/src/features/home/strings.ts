import { defineStrings } from '../../ui';

export const useStrings = defineStrings('home', {
  en: {
    title: 'Home',
    sync: 'This device',
  },
});
