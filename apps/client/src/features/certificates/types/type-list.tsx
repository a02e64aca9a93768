import type { CertificateType } from '@safety/contract';
import { foldText, matcherFor, spellingsOf } from '@safety/domain';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { Badge, Button, Empty, List, Screen, SearchField, Text, useOverlays } from '../../../ui';
import { useCertificateTypes } from '../data';
import { useStrings } from './strings';
import { TypeDialog } from './type-dialog';
import { UntypedNames } from './untyped-names';

export function CertificateTypeList(): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const all = useCertificateTypes()?.all;
  const data = all
    ?.filter((type) => matches(foldText([...spellingsOf(type), type.topic].join(' '))))
    .sort((a, b) => Number(a.retired) - Number(b.retired));

  const edit = (type?: CertificateType): void =>
    void ask((close) => <TypeDialog type={type} close={close} />);
  const validity = ({ validMonths: count }: CertificateType): string =>
    count ? t('months', { count }) : t('forEver');
  const badge = ({ retired }: CertificateType): ReactNode =>
    retired && <Badge label={t('retired')} icon={Ban} tone="muted" />;
  const empty = search ? 'noMatch' : 'empty';

  return (
    <Screen
      title={t('title')}
      parent="/organization"
      actions={
        <Button grow variant="primary" label={t('add')} icon={Plus} onPress={() => edit()} />
      }
    >
      {all?.length ? <SearchField label={t('search')} value={search} onChange={setSearch} /> : null}
      <List
        key={search}
        search={search}
        label={t('title')}
        source={{ data }}
        row={(type) => ({
          title: type.name,
          subtitle: type.spellings.join(' · '),
          stamp: [validity(type), type.topic].filter(Boolean).join(' · '),
          badges: badge(type),
          onPress: () => edit(type),
        })}
        columns={[
          { title: t('name') },
          { title: t('spellings'), weight: 1.5, cell: ({ spellings }) => spellings.join(' · ') },
          { title: t('topic'), cell: ({ topic }) => topic },
          {
            title: t('validity'),
            cell: (type) => (
              <>
                <Text variant="stamp">{validity(type)}</Text>
                {badge(type)}
              </>
            ),
          },
        ]}
        empty={<Empty icon={Tag} title={t(`${empty}Title`)} message={t(`${empty}Message`)} />}
      />
      <UntypedNames />
    </Screen>
  );
}
