import type { ReactNode } from 'react';
import { HomeScreen } from '../features/home/home-screen';
import { useDestinations } from '../navigation';
import { MoreScreen } from '../ui';

function More(): ReactNode {
  return <MoreScreen destinations={useDestinations()} />;
}

export const homeScreens = {
  '/': HomeScreen,
  '/more': More,
};
