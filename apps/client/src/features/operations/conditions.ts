import type { ChannelStatus } from '@safety/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plug from 'lucide-react-native/icons/plug';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const CONDITIONS = {
  running: { tone: 'valid', icon: CircleCheck },
  stopped: { tone: 'danger', icon: CircleAlert },
  unknown: { tone: 'warning', icon: TriangleAlert },
  // Not green: that a sender is named does not show that it works.
  setUp: { tone: 'primary', icon: Plug },
  notSetUp: { tone: 'muted', icon: CircleMinus },
  failing: { tone: 'danger', icon: CircleAlert },
} as const;

export type Condition = keyof typeof CONDITIONS;

export function conditionOf({ setUp, waiting }: ChannelStatus): Condition {
  if (waiting?.stuck) return 'failing';
  return setUp ? 'setUp' : 'notSetUp';
}
