export {
  useDirectory,
  useManagedPeople,
  useTeamOptions,
  useMembers,
  usePeoplePath,
  useTeams,
} from './data';
export { useJobTitles } from './job-titles';
export { PeopleAndTeams } from './people-and-teams';
export { PersonAvatar } from './person-avatar';
export { usePersonOptions } from './person-options';
