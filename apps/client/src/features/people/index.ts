export {
  editedFields,
  useDirectory,
  useManagedPeople,
  useManagedTeams,
  useMembers,
  usePeoplePath,
  useTeams,
} from './data';
export { PeopleAndTeams } from './people-and-teams';
export { PersonAvatar } from './person-avatar';
export { usePersonOptions } from './person-options';
