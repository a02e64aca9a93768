import { useState, type ComponentProps, type ReactNode } from 'react';
import { openOutside } from '../platform/outside-links';
import { Button } from './button';

type Props = ComponentProps<typeof Button> & { href: string; fallback: string };

/** On a device that cannot follow the link, such as a tablet with no dialler, it shows `fallback`. */
export function OutsideLink({ fallback, label, ...button }: Props): ReactNode {
  const [failed, setFailed] = useState(false);
  const open = (): void => void openOutside(button.href).catch(() => setFailed(true));
  return <Button {...button} label={failed ? fallback : label} onPress={open} />;
}
