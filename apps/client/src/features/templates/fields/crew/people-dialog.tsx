import type { DirectoryEntry } from '@safety/contract';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useMe } from '../../../../core';
import { Button, Column, Dialog, Loading, Notice, type RowContent } from '../../../../ui';
import { OptionList, type Option } from '../../../../ui/inputs/option-list';
import { useDirectory, useTeams } from '../../../people';
import { useStrings } from '../../strings';
import { useCrew, type CrewProps } from './use-crew';

/** Those who are active: the collector, then the people on the collector's teams, then the rest. */
function useCandidates(): { all: Option<string>[]; team: Option<string>[] } | undefined {
  const t = useStrings();
  const { id: me } = useMe();
  const people = useDirectory()?.all;
  const teams = useTeams()?.all;
  return useMemo(() => {
    if (!people || !teams) return undefined;
    const rosters = teams.map(({ supervisorId, memberIds }) => [supervisorId, ...memberIds]);
    const near = new Set([me, ...rosters.filter((ids) => ids.includes(me)).flat()]);
    const options = (among: (person: DirectoryEntry) => boolean, tie?: string): Option<string>[] =>
      people
        .filter((person) => person.active && among(person))
        .map(({ id, name, jobTitle }) => ({
          value: id,
          label: name,
          detail: [tie, jobTitle].filter(Boolean).join(' · '),
        }));
    const team = [
      ...options(({ id }) => id === me, t('you')),
      ...options(({ id }) => id !== me && near.has(id), t('yourTeam')),
    ];
    return { team, all: [...team, ...options(({ id }) => !near.has(id))] };
  }, [people, teams, me, t]);
}

/** Each tick counts at once, so no way of closing the dialog loses one. */
export function PeopleDialog({ close, ...props }: CrewProps & { close: () => void }): ReactNode {
  const t = useStrings();
  const { signers, max, add, remove } = useCrew(props);
  const candidates = useCandidates();
  const listed = new Map(signers.map((signer) => [signer.userId, signer]));
  const room = max - signers.length;
  const team = candidates?.team ?? [];
  const absent = team.filter(({ value }) => !listed.has(value));
  const pick = (options: Option<string>[]): void =>
    add(options.map(({ value, label }) => ({ userId: value, name: label })));

  function row(option: Option<string>): Partial<RowContent> {
    const signer = listed.get(option.value);
    const badges = <Column grow>{props.signerBadge?.(option.value)}</Column>;
    const content = { checked: signer !== undefined, badges };
    // A signature is removed only on the form, where that is asked about.
    if (signer?.signature) return { ...content, subtitle: t('hasSigned') };
    if (signer) return { ...content, onPress: () => remove(signer) };
    return room > 0 ? { ...content, onPress: () => pick([option]) } : content;
  }

  return (
    <Dialog
      title={t('addPeople')}
      notice={room <= 0 && <Notice tone="warning" message={t('full', { max })} />}
      actions={
        <>
          {team.length > 1 && absent.length <= room && (
            <Button
              grow
              label={t('addTeam')}
              icon={Users}
              disabled={absent.length === 0}
              onPress={() => pick(absent)}
            />
          )}
          <Button grow variant="primary" label={t('done')} onPress={() => close()} />
        </>
      }
    >
      {candidates ? (
        <OptionList label={t('people')} options={candidates.all} row={row} />
      ) : (
        <Loading />
      )}
    </Dialog>
  );
}
