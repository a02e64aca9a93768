import type { HistoryEntry } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Forklift from 'lucide-react-native/icons/forklift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '../../../ui/icon';

export const HISTORY = '/history';

/** Each kind's icon, and the address of its screen if it has one. */
export const KINDS: Record<string, [icon: Glyph, href?: string]> = {
  action: [Wrench, '/actions?id=:id'],
  asset: [Forklift, '/equipment/:id'],
  assignment: [CalendarCheck, '/assignments?id=:id'],
  auditPack: [FileDown],
  certificate: [Award, '/certificates/:id'],
  certificateType: [Award, '/organization/certificate-types'],
  course: [GraduationCap, '/training/courses?id=:id'],
  'deletion request': [UserX, '/organization/deletion-requests?id=:id'],
  document: [FileText, '/folders/documents/:id/details'],
  documentSignature: [PenLine],
  enrollment: [GraduationCap, '/people/:subject'],
  export: [FileDown],
  folder: [Folder, '/folders/:id'],
  organization: [Building2, '/organization'],
  requirement: [ListChecks, '/organization/requirements'],
  scan: [ScanLine, '/scan/log'],
  site: [MapPin, '/organization/sites'],
  submission: [ClipboardCheck, '/review?id=:id'],
  team: [Users, '/organization/teams/:id'],
  template: [ClipboardList, '/templates/:id'],
  'template-draft': [ClipboardList, '/templates/:id'],
  user: [IdCard, '/people/:id'],
};

export const iconOf = ({ kind }: HistoryEntry): Glyph => KINDS[kind]?.[0] ?? ScrollText;

export function recordHref({ kind, record, subject }: HistoryEntry): string | undefined {
  if (record.deleted) return undefined;
  return KINDS[kind]?.[1]?.replace(':id', record.id).replace(':subject', subject?.id ?? '');
}
