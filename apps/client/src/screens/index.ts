import { alertsScreens } from './alerts';
import { assetsScreens } from './assets';
import { foldersScreens } from './folders';
import { formsScreens } from './forms';
import { homeScreens } from './home';
import { organizationScreens } from './organization';
import { peopleScreens } from './people';
import { qualificationsScreens } from './qualifications';
import { reportsScreens } from './reports';
import { trainingScreens } from './training';

export { Frame } from './frame';

export const screens = {
  ...alertsScreens,
  ...assetsScreens,
  ...foldersScreens,
  ...formsScreens,
  ...homeScreens,
  ...organizationScreens,
  ...peopleScreens,
  ...qualificationsScreens,
  ...reportsScreens,
  ...trainingScreens,
};
