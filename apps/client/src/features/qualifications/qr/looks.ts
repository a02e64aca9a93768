import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import ShieldX from 'lucide-react-native/icons/shield-x';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

/** Each reason why a scan verified nobody. */
export const REASON_LOOKS = {
  unrecognised: { icon: ShieldX, tone: 'danger' },
  expired: { icon: ClockAlert, tone: 'danger' },
  deactivated: { icon: UserX, tone: 'danger' },
  notAllowed: { icon: Lock, tone: 'muted' },
  offline: { icon: WifiOff, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'warning' },
} as const;
