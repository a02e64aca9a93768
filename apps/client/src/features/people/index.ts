export { useDirectory, useMembers, useTeams } from './data';
