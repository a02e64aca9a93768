import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Folder from 'lucide-react-native/icons/folder';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useMe } from './core';
import { defineStrings, type Destination } from './ui';

const useStrings = defineStrings('navigation', {
  en: {
    home: 'Home',
    folders: 'Folders',
    submissions: 'Submissions',
    certificates: 'My Certifications',
    certificatesTab: 'Certificates',
    training: 'Training',
    loneWorker: 'Lone Worker',
    alerts: 'Alerts',
    team: 'Team',
    people: 'People',
    organization: 'Organization',
    profile: 'Profile',
  },
});

/** Where this person can go. On a phone the first four are tabs, and the rest are under More. */
export function useDestinations(): Destination[] {
  const t = useStrings();
  const { role } = useMe();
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
    { href: '/training', label: t('training'), icon: GraduationCap },
    { href: '/lone-worker', label: t('loneWorker'), icon: ShieldCheck },
    role !== 'worker' && { href: '/alerts', label: t('alerts'), icon: Bell },
    role !== 'worker' && { href: '/team', label: t('team'), icon: Users },
    role === 'admin' && { href: '/people', label: t('people'), icon: IdCard },
    role === 'admin' && { href: '/organization', label: t('organization'), icon: Building2 },
    { href: '/profile', label: t('profile'), icon: CircleUser },
  ];
  return destinations.filter((destination) => destination !== false);
}
