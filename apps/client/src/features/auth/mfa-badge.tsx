import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';

export function MfaBadge({ on, label }: { on: boolean; label: string }): ReactNode {
  return <Badge label={label} icon={on ? ShieldCheck : ShieldOff} tone={on ? 'valid' : 'muted'} />;
}
