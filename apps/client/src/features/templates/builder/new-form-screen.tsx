import { id as idSchema } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  List,
  ListDetail,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  useReplace,
  useSelection,
} from '../../../ui';
import { currentLanguage, decimalMark } from '../../../ui/language/current';
import { FormPreview } from '../form-preview';
import { STARTERS_IN } from '../starters/translated';
import { builderHref, useStartForm } from './data';
import { BLANK_FORM, draftOf, type Definition } from './model/convert';
import { useStrings } from './strings';

export function NewFormScreen(): ReactNode {
  const t = useStrings();
  const folderId = idSchema.safeParse(useLocalSearchParams().folderId).data ?? null;
  const { selectedId, linkTo } = useSelection('/templates/new');
  const startForm = useStartForm();
  const replace = useReplace();
  const language = currentLanguage();
  const starters = STARTERS_IN[language];
  const starter = starters.find(({ id }) => id === selectedId);
  const start = (form: Definition): Promise<void> =>
    startForm({ ...draftOf(form, decimalMark()), language, folderId })
      .then(builderHref)
      .then(replace);

  const list = (
    <Screen kind="form" title={t('newForm')} parent="/templates">
      <Card>
        <Text>{t('blankSummary')}</Text>
        <Row>
          <Button label={t('blank')} icon={FilePlus} onPress={() => start(BLANK_FORM)} />
        </Row>
      </Card>
      <Section title={t('starters')}>
        <List
          label={t('starters')}
          source={{ data: starters }}
          row={({ id, title, summary }) => ({
            title,
            subtitle: summary,
            icon: ClipboardList,
            ...linkTo(id),
            href: `/templates/new?id=${id}&folderId=${folderId ?? ''}`,
          })}
          empty={null}
        />
      </Section>
    </Screen>
  );
  const detail = starter && (
    <Screen
      key={starter.id}
      kind="form"
      title={starter.title}
      parent="/templates/new"
      actions={
        <Button grow variant="primary" label={t('useStarter')} onPress={() => start(starter)} />
      }
    >
      <Notice tone="primary" message={t('starterHint')} />
      <FormPreview fields={starter.fields} />
    </Screen>
  );
  return <ListDetail list={list} detail={detail} />;
}
