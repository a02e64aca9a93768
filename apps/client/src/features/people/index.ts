export { editedFields, useDirectory, useMembers, useTeams } from './data';
export { PeopleAndTeams } from './people-and-teams';
export { PersonAvatar } from './person-avatar';
