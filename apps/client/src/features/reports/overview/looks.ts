import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import OctagonX from 'lucide-react-native/icons/octagon-x';

/** As the badges look in the lists that the charts lead to. */
export const LOOKS = {
  stop: { icon: OctagonX, tone: 'danger' },
  late: { icon: CircleAlert, tone: 'danger' },
  good: { icon: CircleCheck, tone: 'valid' },
  waiting: { icon: CircleDashed, tone: 'primary' },
  unset: { icon: CircleMinus, tone: 'muted' },
} as const;
