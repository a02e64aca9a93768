import type { Feature } from '../../core/feature';
import { erase } from './erase';
import { feeds } from './feeds';
import { photoFiles } from './photos';
import { routes } from './routes';
import { vacateTeams } from './teams';

export { addPerson, changePerson } from './changes';
export { requiredOf } from './required-of';
export { resolvePeople } from './resolve';
export { checkReadable, inWorkingSet, isReadable, wasOnTheirTeams } from './scope';
export { storePeople, type PersonToStore } from './store-many';
export { selectTeams, writeTeam } from './teams';
export {
  filterUsers,
  followLanguage,
  lockPeople,
  matchesSearch,
  NAME_ORDER,
  readUser,
  selectDirectory,
  selectUsers,
} from './users';

export const people: Feature = {
  routes,
  feeds,
  fileRules: [photoFiles],
  onPersonChanged: vacateTeams,
  erase,
};
