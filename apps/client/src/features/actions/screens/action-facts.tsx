import { assetHref } from '@safety/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button, Card, Facts, formatDate, Row } from '../../../ui';
import { useSites } from '../../organization';
import { useDirectory, useMembers } from '../../people';
import { assetOf } from '../action-row';
import type { ShownAction } from '../data';
import { useStrings } from './strings';

export function ActionFacts({ action }: { action: ShownAction }): ReactNode {
  const t = useStrings();
  const people = useDirectory();
  const { ownerId, supervisorId } = action;
  const site = useSites()?.get(action.siteId);
  const supervisor = supervisorId === ownerId ? undefined : people?.get(supervisorId);
  const facts = [
    { label: t('owner'), value: people?.get(ownerId)?.name },
    { label: t('due'), value: formatDate(action.dueOn) },
    { label: t('supervisor'), value: supervisor?.name },
    { label: t('site'), value: site?.name },
    { label: t('form'), value: action.formTitle },
  ];
  return (
    <Card>
      <Facts facts={facts} />
    </Card>
  );
}

/** The form is offered only to those who may read it. An owner may have just its note and photo. */
export function Origins({ action }: { action: ShownAction }): ReactNode {
  const t = useStrings();
  const { id: myId, role } = useMe();
  const { assetId, submissionId, openedBy } = action;
  const submitter = useMembers()?.get(openedBy);
  const asset = assetId && assetOf(action) && assetHref(assetId);
  const list = openedBy === myId ? '/submissions' : '/review';
  const form = submissionId && (role === 'admin' || submitter) && `${list}?id=${submissionId}`;
  if (!asset && !form) return null;
  return (
    <Row gap="sm" wrap>
      {asset ? <Button label={t('openAsset')} icon={Forklift} href={asset} /> : null}
      {form ? <Button label={t('openForm')} icon={ClipboardList} href={form} /> : null}
    </Row>
  );
}
