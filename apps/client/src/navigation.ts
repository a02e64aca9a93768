import Award from 'lucide-react-native/icons/award';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import { defineStrings, type Destination } from './ui';

const useStrings = defineStrings('navigation', {
  en: {
    home: 'Home',
    folders: 'Folders',
    submissions: 'Submissions',
    certificates: 'My Certifications',
    certificatesTab: 'Certificates',
    profile: 'Profile',
  },
});

/** Where this person can go. On a phone the first four are tabs, and the rest are under More. */
export function useDestinations(): Destination[] {
  const t = useStrings();
  const destinations: (Destination | false)[] = [
    { href: '/', label: t('home'), icon: House },
    { href: '/folders', label: t('folders'), icon: Folder },
    { href: '/submissions', label: t('submissions'), icon: ClipboardList },
    {
      href: '/certificates',
      label: t('certificates'),
      tabLabel: t('certificatesTab'),
      icon: Award,
    },
    { href: '/profile', label: t('profile'), icon: CircleUser },
  ];
  return destinations.filter((destination) => destination !== false);
}
