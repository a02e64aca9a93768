import type { Member, Team } from '@safety/contract';
import { foldText, matcherFor } from '@safety/domain';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../core';
import {
  Empty,
  List,
  Loading,
  Screen,
  SearchField,
  Section,
  Text,
  type RowContent,
} from '../../ui';
import { SEARCH_FROM } from '../../ui/inputs/search-field';
import { useAnnounceFound } from '../../ui/lists/found';
import { useMembers, useTeamsLedBy } from './data';
import { useFreshness } from './freshness';
import { PersonAvatar } from './person-avatar';
import { useStrings } from './strings';

type Listed = Member & Partial<RowContent>;

interface Props {
  /** A member's readiness: its stripe and badge, and as the subtitle what they lack. */
  readinessOf: (userId: string) => Partial<RowContent>;
  /** What else later features have to say about a member, at a glance. */
  badges: (member: Member) => ReactNode;
}

function Members({
  team,
  search,
  found,
  readinessOf,
  badges,
}: Props & { team: Team; search: string; found: Member[] | undefined }): ReactNode {
  const t = useStrings();
  const ids = new Set(team.memberIds);
  const data = found
    ?.filter(({ id }) => ids.has(id))
    .map((member): Listed => ({ ...member, ...readinessOf(member.id) }))
    .sort((a, b) => Number(b.tone === 'danger') - Number(a.tone === 'danger'));
  const status = (member: Listed): ReactNode => (
    <>
      {member.badges}
      {member.subtitle ? <Text variant="small">{member.subtitle}</Text> : null}
      {badges(member)}
    </>
  );
  return (
    <Section title={team.name}>
      <List
        key={search}
        label={team.name}
        source={{ data }}
        row={(member) => ({
          title: member.name,
          subtitle: member.jobTitle ?? undefined,
          picture: <PersonAvatar person={member} />,
          tone: member.tone,
          badges: status(member),
          href: `/team/${member.id}`,
        })}
        columns={[
          { title: t('name'), weight: 1.3 },
          { title: t('jobTitle'), cell: ({ jobTitle }) => jobTitle },
          { title: t('phone'), cell: ({ phone }) => <Text variant="stamp">{phone}</Text> },
          { title: t('status'), weight: 2, cell: status },
        ]}
        empty={<Text color="muted">{t(search ? 'noMatches' : 'noMembers')}</Text>}
      />
    </Section>
  );
}

/** The teams that the signed-in person supervises, from the device. Who is not ready comes first. */
export function TeamScreen(props: Props): ReactNode {
  const t = useStrings();
  const teams = useTeamsLedBy(useMe().id);
  const freshness = useFreshness();
  const [search, setSearch] = useState('');
  const ids = new Set(teams?.flatMap(({ memberIds }) => memberIds));
  const matches = matcherFor(search);
  const found = useMembers()?.all.filter(
    ({ id, active, name, jobTitle }) =>
      active && ids.has(id) && matches(foldText(`${name} ${jobTitle ?? ''}`)),
  );
  useAnnounceFound(search, found?.length);
  return (
    <Screen title={t('team')} subtitle={freshness}>
      {!teams && <Loading />}
      {teams?.length === 0 && (
        <Empty icon={Users} title={t('noOwnTeam')} message={t('noOwnTeamMessage')} />
      )}
      {(ids.size >= SEARCH_FROM || search !== '') && (
        <SearchField label={t('searchTeam')} value={search} onChange={setSearch} />
      )}
      {teams?.map((team) => (
        <Members key={team.id} team={team} search={search} found={found} {...props} />
      ))}
    </Screen>
  );
}
