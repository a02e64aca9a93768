import {
  listSubmissions,
  submissionFilters,
  type Answer,
  type SubmissionFilters,
} from '@safety/contract';
import { assetTitle } from '@safety/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import { useLive } from '../../../core/live';
import {
  Badge,
  Button,
  Empty,
  formatMoment,
  List,
  ListDetail,
  Notice,
  Screen,
  Text,
  useSelection,
} from '../../../ui';
import { useRegister } from '../../assets';
import { useSites } from '../../organization';
import { useDirectory } from '../../people';
import { useDetailStrings } from '../detail/strings';
import { SubmissionDetail, type PdfSlot } from '../detail/submission-detail';
import { SubmissionFilterBar } from './filters';
import { useReviewStrings } from './strings';

const REVIEW = '/review';

type Listed = Answer<typeof listSubmissions>['items'][number];

function Results({ query, empty }: { query: SubmissionFilters; empty: ReactNode }): ReactNode {
  const t = useReviewStrings();
  const source = useApiList(listSubmissions, { query });
  useLive(listSubmissions);
  const people = useDirectory();
  const sites = useSites();
  const { linkTo } = useSelection(REVIEW);
  const register = useRegister();
  const words = useDetailStrings();
  const personOf = (form: Listed): string | undefined => people?.get(form.userId)?.name;
  const siteOf = (form: Listed): string | undefined => sites?.get(form.siteId)?.name;
  function assetOf(form: Listed): string | undefined {
    const asset = register?.get(form.assetId);
    return asset && assetTitle(asset);
  }
  const failuresOf = ({ failedChecks: count }: Listed): ReactNode =>
    count > 0 && (
      <Badge label={words('failedChecks', { count })} icon={TriangleAlert} tone="warning" />
    );
  return (
    <List
      key={JSON.stringify(query)}
      label={t('list')}
      source={source}
      row={(form) => ({
        title: form.title,
        subtitle: [assetOf(form), personOf(form), siteOf(form)].filter(Boolean).join(' · '),
        tone: form.failedChecks > 0 ? 'warning' : undefined,
        badges: failuresOf(form),
        stamp: formatMoment(form.submittedAt),
        ...linkTo(form.id),
      })}
      columns={[
        { title: t('form'), weight: 1.3 },
        { title: t('asset'), cell: assetOf },
        { title: t('person'), cell: personOf },
        { title: t('site'), cell: siteOf },
        {
          title: t('submitted'),
          weight: 1.2,
          cell: ({ submittedAt }) => <Text variant="stamp">{formatMoment(submittedAt)}</Text>,
        },
        { title: t('checks'), weight: 1.2, cell: failuresOf },
      ]}
      empty={empty}
    />
  );
}

interface Props extends PdfSlot {
  /** A control that acts on what the filters show. */
  accessory: (filters: SubmissionFilters) => ReactNode;
}

export function ReviewScreen({ accessory, pdf }: Props): ReactNode {
  const t = useReviewStrings();
  const filters = useAddressFilters(submissionFilters);
  const { selectedId } = useSelection(REVIEW);
  const showAll = <Button label={t('showAll')} onPress={filters.clear} />;
  const empty =
    filters.active > 0 ? (
      <Empty icon={SearchX} title={t('noMatchTitle')} message={t('noMatchMessage')}>
        {showAll}
      </Empty>
    ) : (
      <Empty icon={ClipboardCheck} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('assign')} href="/assignments/new" />
      </Empty>
    );

  return (
    <ListDetail
      list={
        <Screen title={t('title')} accessory={filters.value && accessory(filters.value)}>
          <SubmissionFilterBar {...filters} />
          {filters.value ? (
            <Results query={filters.value} empty={empty} />
          ) : (
            <Notice tone="warning" message={t('badFilters')}>
              {showAll}
            </Notice>
          )}
        </Screen>
      }
      detail={
        selectedId && (
          <SubmissionDetail key={selectedId} id={selectedId} parent={REVIEW} pdf={pdf} />
        )
      }
    />
  );
}
