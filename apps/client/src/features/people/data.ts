import {
  directoryFeed,
  membersFeed,
  teamsFeed,
  type DirectoryEntry,
  type Member,
  type Team,
} from '@safety/contract';
import { feedCollection } from '@safety/sync';
import { useMe } from '../../core';
import { useNamedRows, type NamedRows } from '../../core/named-rows';
import type { Option } from '../../ui/inputs/option-list';

const directory = feedCollection(directoryFeed);
const members = feedCollection(membersFeed);
export const teams = feedCollection(teamsFeed);

/** Everyone in the organization, offline too. Offer only those who are `active` as a choice. */
export const useDirectory = (): NamedRows<DirectoryEntry> | undefined => useNamedRows(directory);

/** The signed-in person, and the people on the teams that they supervise. */
export const useMembers = (): NamedRows<Member> | undefined => useNamedRows(members);

/** The teams that the signed-in person supervises or is on. An admin has them all. */
export const useTeams = (): NamedRows<Team> | undefined => useNamedRows(teams);

/** Whose records the signed-in person looks after: everyone's for an admin, else those of `useMembers`. */
export function useManagedPeople(): NamedRows<DirectoryEntry> | undefined {
  return useNamedRows<DirectoryEntry>(useMe().role === 'admin' ? directory : members);
}

/** For a picker: every team for an admin, and otherwise those that the person supervises. */
export function useTeamOptions(): Option<string>[] {
  const { id, role } = useMe();
  return (useTeams()?.all ?? [])
    .filter(({ supervisorId }) => role === 'admin' || supervisorId === id)
    .map((team) => ({ value: team.id, label: team.name }));
}

/** Where the pages about people are, for the signed-in person's role. */
export const usePeoplePath = (): string => (useMe().role === 'admin' ? '/people' : '/team');

export function useTeamsOf(userId: string): Team[] | undefined {
  return useTeams()?.all.filter(({ memberIds }) => memberIds.includes(userId));
}

export function useTeamsLedBy(userId: string | undefined): Team[] | undefined {
  return useTeams()?.all.filter(({ supervisorId }) => supervisorId === userId);
}

export function namesOf(named: readonly { name: string }[] = []): string {
  return named.map(({ name }) => name).join(', ');
}
