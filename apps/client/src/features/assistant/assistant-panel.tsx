import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useIsOffline } from '../../core';
import { Button, Dialog, Loading, Notice } from '../../ui';
import { Paid } from '../organization';
import type { Consultation } from './consultation';
import { OfferList } from './offer-list';
import { Question, type DescriptionKeeper } from './question';
import { useStrings } from './strings';

interface Props {
  consultation: Consultation;
  keeper: DescriptionKeeper;
}

function Consulting({ consultation, keeper }: Props): ReactNode {
  const t = useStrings();
  const standing = useSyncExternalStore(consultation.subscribe, () => consultation.standing);
  const offline = useIsOffline();
  useEffect(() => void consultation.check(), [consultation, offline]);

  const trouble = offline ? 'offline' : standing.trouble;
  if (!trouble && !standing.checked) return <Loading />;
  const barred = trouble === 'offline' || trouble === 'locked' || trouble === 'notSetUp';
  return (
    <>
      {trouble && (
        <Notice
          tone={barred ? 'warning' : 'danger'}
          title={t(trouble)}
          message={t(`${trouble}Message`)}
        >
          {trouble === 'offline' && (
            <Button label={t('tryAgain')} onPress={() => consultation.check()} />
          )}
        </Notice>
      )}
      {standing.found === false && (
        <Notice tone="primary" title={t('nothingFound')} message={t('nothingFoundMessage')} />
      )}
      <Question
        keeper={keeper}
        barred={barred}
        standing={standing}
        ask={(description) => consultation.ask(description)}
      />
      <OfferList consultation={consultation} standing={standing} />
    </>
  );
}

export function AssistantPanel({ close, ...props }: Props & { close: () => void }): ReactNode {
  const t = useStrings();
  return (
    <Dialog title={t('assistant')} actions={<Button grow label={t('close')} onPress={close} />}>
      <Paid feature={t('feature')}>
        <Consulting {...props} />
      </Paid>
    </Dialog>
  );
}
