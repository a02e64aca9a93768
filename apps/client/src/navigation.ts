import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileDown from 'lucide-react-native/icons/file-down';
import Folder from 'lucide-react-native/icons/folder';
import Forklift from 'lucide-react-native/icons/forklift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Library from 'lucide-react-native/icons/library';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMe } from './core';
import { defineStrings, type Destination } from './ui';

const useStrings = defineStrings('navigation', {
  home: 'Home',
  folders: 'Folders',
  submissions: 'Submissions',
  certificates: 'My Certifications',
  certificatesTab: 'Certificates',
  qr: 'My QR',
  scan: 'Scan QR',
  scanTab: 'Scan QR',
  training: 'Training',
  assets: 'Assets',
  actions: 'Actions',
  loneWorker: 'Lone Worker',
  loneWorkerTab: 'Lone Worker',
  profile: 'Profile',
  supervise: 'Supervise',
  overview: 'Overview',
  overviewTab: 'Overview',
  alerts: 'Alerts',
  team: 'Team',
  matrix: 'Training matrix',
  matrixTab: 'Matrix',
  verify: 'To verify',
  assignments: 'Assignments',
  review: 'Form review',
  reviewTab: 'Form review',
  reports: 'Reports',
  workforce: 'Workforce',
  fieldWork: 'Field work',
  company: 'Company',
  people: 'People',
  courses: 'Courses',
  forms: 'Forms',
  organization: 'Organization',
});

/** One's own records, which give way in the bar to the work of supervising. */
const PERSONAL = ['/submissions', '/certificates', '/qr', '/lone-worker', '/profile'];

const SUPERVISOR_TABS = ['/', '/folders', '/scan', '/team'];

/** An admin's bar holds the office's work, by subject. All else is under More. */
const OFFICE = [
  [undefined, ['/', '/overview', '/alerts']],
  ['workforce', ['/people', '/matrix', '/verify', '/training/courses']],
  ['fieldWork', ['/folders', '/templates', '/assignments', '/review', '/actions', '/equipment']],
  ['company', ['/reports', '/organization']],
] as const;

/** Where this person can go. A phone has tabs for the first four that are not under More. */
export function useDestinations(): Destination[] {
  const t = useStrings();
  const { role } = useMe();
  const forEveryone: Destination[] = [
    { href: '/', label: t('home'), icon: House },
    { href: '/folders', label: t('folders'), icon: Folder },
    { href: '/submissions', label: t('submissions'), icon: ClipboardList },
    {
      href: '/certificates',
      label: t('certificates'),
      tabLabel: t('certificatesTab'),
      icon: Award,
    },
    { href: '/qr', label: t('qr'), icon: QrCode },
    { href: '/scan', label: t('scan'), tabLabel: t('scanTab'), icon: ScanLine },
    { href: '/training', label: t('training'), icon: GraduationCap },
    // Metro keeps /assets for itself.
    { href: '/equipment', label: t('assets'), icon: Forklift },
    { href: '/actions', label: t('actions'), icon: Wrench },
    {
      href: '/lone-worker',
      label: t('loneWorker'),
      tabLabel: t('loneWorkerTab'),
      icon: ShieldCheck,
    },
    { href: '/profile', label: t('profile'), icon: CircleUser },
  ];
  if (role === 'worker') return forEveryone;

  const forSupervisors = [
    { href: '/overview', label: t('overview'), tabLabel: t('overviewTab'), icon: ChartColumn },
    { href: '/alerts', label: t('alerts'), icon: Bell },
    { href: '/team', label: t('team'), icon: Users },
    { href: '/matrix', label: t('matrix'), tabLabel: t('matrixTab'), icon: Grid3x3 },
    { href: '/verify', label: t('verify'), icon: BadgeCheck },
    { href: '/assignments', label: t('assignments'), icon: CalendarCheck },
    { href: '/review', label: t('review'), tabLabel: t('reviewTab'), icon: ClipboardCheck },
    { href: '/reports', also: '/history', label: t('reports'), icon: FileDown },
  ];
  if (role === 'supervisor') {
    const rank = ({ href }: Destination): number => (SUPERVISOR_TABS.includes(href) ? 0 : 1);
    return [
      ...forEveryone.map((one) => ({ ...one, underMore: PERSONAL.includes(one.href) })),
      ...forSupervisors.map((one) => ({ ...one, group: t('supervise') })),
    ].sort((a, b) => rank(a) - rank(b));
  }

  const all = [
    ...forSupervisors,
    ...forEveryone,
    { href: '/people', label: t('people'), icon: IdCard },
    { href: '/training/courses', label: t('courses'), icon: Library },
    { href: '/templates', label: t('forms'), icon: ClipboardPen },
    { href: '/organization', also: '/imports', label: t('organization'), icon: Building2 },
  ];
  const inBar = OFFICE.flatMap(([subject, hrefs]) =>
    hrefs
      .flatMap((href) => all.filter((one) => one.href === href))
      .map((one) => ({ ...one, group: subject && t(subject) })),
  );
  const rest = all.filter(({ href }) => !inBar.some((one) => one.href === href));
  return [...inBar, ...rest.map((one) => ({ ...one, underMore: true }))];
}
