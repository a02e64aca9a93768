import type { ReactNode } from 'react';
import { useDestinations } from '../../navigation';
import { MoreScreen } from '../../ui';

export default function More(): ReactNode {
  return <MoreScreen destinations={useDestinations()} />;
}
