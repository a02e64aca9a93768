import {
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
  type DeletionRequest,
  type User,
} from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useForm, useMe } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import {
  Button,
  Card,
  formatMoment,
  Loaded,
  Notice,
  Row,
  Section,
  Text,
  TextField,
  useOverlays,
} from '../../ui';
import { REQUESTS } from './request-state';
import { useStrings } from './strings';

interface Whose {
  person: User;
  own: boolean;
}

function AskDialog({ person, own, close }: Whose & { close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const form = useForm({
    schema: requestDeletion.body,
    initial: { reason: '' },
    save: ({ reason }) =>
      write(requestDeletion, { body: { reason, userId: person.id } }).then(close),
  });
  return (
    <FormDialog
      title={t(own ? 'askOwn' : 'askOther')}
      submitLabel={t(own ? 'send' : 'record')}
      form={form}
      close={close}
    >
      <TextField
        kind="paragraph"
        label={t('reason')}
        mark="optional"
        hint={t('reasonHint')}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

function Offer(whose: Whose): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  return (
    <Card>
      <Text color="muted">{t(whose.own ? 'explainOwn' : 'explainOther')}</Text>
      <Row>
        <Button
          variant="caution"
          label={t(whose.own ? 'askOwn' : 'askOther')}
          onPress={() => void ask((close) => <AskDialog {...whose} close={close} />)}
        />
      </Row>
    </Card>
  );
}

function Latest({ request, own }: { request: DeletionRequest; own: boolean }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { id, state, answer, requestedAt, closedAt } = request;
  const time = formatMoment(closedAt ?? requestedAt);
  switch (state) {
    case 'withdrawn':
      return null;
    case 'declined':
      return <Notice tone="muted" title={t('wasDeclined')} message={answer} />;
    case 'approved':
      return !own && <Notice tone="muted" message={t('wasErased', { time })} />;
    case 'open':
      return (
        <Notice tone="warning" message={t('waiting', { time })}>
          {(own || request.requestedBy !== request.userId) && (
            <Button
              label={t('withdraw')}
              onPress={() => write(withdrawDeletion, { params: { id } })}
            />
          )}
          {!own && <Button variant="primary" label={t('review')} href={`${REQUESTS}?id=${id}`} />}
        </Notice>
      );
  }
}

/** Where a person's deletion request stands, and the way to make one: in Profile, or on their page. */
export function PersonalData({ person }: { person: User }): ReactNode {
  const t = useStrings();
  const own = useMe().id === person.id;
  const source = useApiQuery(listDeletionRequests, { query: { userId: person.id } });
  return (
    <Section title={t('personalData')}>
      <Loaded source={source}>
        {({ items: [latest] }) => (
          <>
            {latest && <Latest request={latest} own={own} />}
            {latest?.state !== 'open' && !person.anonymous && <Offer person={person} own={own} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
