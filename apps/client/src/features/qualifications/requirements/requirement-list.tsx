import { deleteRequirement, type Requirement } from '@safety/contract';
import { distinctQualifications, jobTitleKey, type Posting } from '@safety/domain';
import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiWrite } from '../../../core';
import {
  Badge,
  Button,
  compareNames,
  Empty,
  IconButton,
  List,
  Loading,
  Notice,
  Screen,
  Section,
  useConfirm,
  useOverlays,
} from '../../../ui';
import { useSites } from '../../organization';
import { useRequirements } from '../data';
import { useJobTitles } from '../../people';
import { matrixHref } from '../matrix/address';
import { RequirementDialog } from './requirement-dialog';
import { useStrings } from './strings';

const ICONS = { certificate: Award, course: GraduationCap, procedure: FileText };
const WARNING = { icon: TriangleAlert, tone: 'warning' } as const;

interface Group extends Posting {
  title: string;
  requirements: Requirement[];
}

/** Everyone first, then job titles, then sites. */
function useGroups(requirements: readonly Requirement[]): Group[] {
  const t = useStrings();
  const sites = useSites();
  const groups = new Map<string, Group>();
  for (const requirement of requirements) {
    const { jobTitle, siteId } = requirement;
    const site = sites?.get(siteId)?.name ?? '';
    let [key, title] = ['0', t('everyone')];
    if (jobTitle)
      [key, title] = [`1 ${jobTitleKey(jobTitle)}`, t('jobTitleGroup', { name: jobTitle })];
    if (siteId) [key, title] = [`2 ${site}`, t('siteGroup', { name: site })];
    const group = groups.get(key) ?? { title, jobTitle, siteId, requirements: [] };
    groups.set(key, { ...group, requirements: [...group.requirements, requirement] });
  }
  return [...groups].sort(([a], [b]) => compareNames(a, b)).map(([, group]) => group);
}

function Reach({ jobTitle, siteId }: Posting): ReactNode {
  const t = useStrings();
  const titles = useJobTitles();
  if (useSites()?.get(siteId)?.closed) return <Badge label={t('closedSite')} {...WARNING} />;
  if (!jobTitle || !titles) return null;
  const count = titles.get(jobTitleKey(jobTitle))?.people;
  if (!count) return <Badge label={t('nobody')} {...WARNING} />;
  return <Badge label={t('people', { count })} icon={Users} tone="muted" />;
}

function Audience({ title: group, requirements, jobTitle, siteId }: Group): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const write = useApiWrite();

  async function remove({ id, name }: Requirement): Promise<void> {
    const question = {
      title: t('removeQuestion', { name }),
      message: t('removeMessage', { group }),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) await write(deleteRequirement, { params: { id } });
  }

  return (
    <Section title={group} action={<Reach jobTitle={jobTitle} siteId={siteId} />}>
      <List
        label={group}
        source={{ data: distinctQualifications(requirements) }}
        row={(requirement) => {
          const { name, kind, validMonths, retired, targetId } = requirement;
          return {
            title: name,
            subtitle: validMonths ? t('lastingRule', { count: validMonths }) : t(`${kind}Rule`),
            icon: ICONS[kind],
            tone: retired ? 'warning' : undefined,
            badges: retired && <Badge label={t(`${kind}Retired`)} {...WARNING} />,
            href: matrixHref({ jobTitle, siteId, lacking: targetId }),
            accessory: (
              <IconButton
                label={t('removeOne', { name, group })}
                icon={Trash}
                onPress={() => remove(requirement)}
              />
            ),
          };
        }}
        empty={null}
      />
    </Section>
  );
}

export function RequirementList(): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const all = useRequirements();
  const groups = useGroups(all ?? []);
  const count = all?.filter(({ retired }) => retired).length ?? 0;
  const add = (): void => void ask((close) => <RequirementDialog close={close} />);
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      parent="/organization"
      actions={<Button grow variant="primary" label={t('add')} icon={Plus} onPress={add} />}
    >
      {!all && <Loading />}
      {all?.length === 0 && (
        <Empty icon={ListChecks} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {count > 0 && (
        <Notice tone="warning" title={t('retiredTitle', { count })} message={t('retiredMessage')} />
      )}
      {groups.map((group) => (
        <Audience key={group.title} {...group} />
      ))}
    </Screen>
  );
}
