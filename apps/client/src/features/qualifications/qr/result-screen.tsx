import { MINUTE, SECOND } from '@safety/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useNow } from '../../../core/live';
import { Button, Empty, formatMoment, Loading, Screen, useErrorText } from '../../../ui';
import { formatSpan, formatTime } from '../../../ui/format';
import type { GateSite } from './gate-site';
import { LastRecord } from './last-record';
import { NotVerified } from './not-verified';
import { useStrings } from './strings';
import type { Check } from './use-check';
import { Verified } from './verified';

/** A phone that is put down and picked up for the next person must not still say Ready. */
const FRESH_MS = 3 * MINUTE;

interface Props {
  check: Check;
  site: GateSite;
  onRetry: () => void;
}

function Result({ check, site, onRetry, stale }: Props & { stale: boolean }): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const { code, outcome } = check;
  const retry = <Button icon={RotateCw} label={t('tryAgain')} onPress={onRetry} />;

  if (!outcome) return <Loading />;
  if (outcome.kind === 'verified') {
    if (!stale) return <Verified verification={outcome.verification} site={site} />;
    const { user, checkedAt } = outcome.verification;
    const message = t('staleMessage', { name: user.name, time: formatMoment(checkedAt) });
    return <Empty icon={ClockAlert} title={t('stale')} message={message} />;
  }
  if (outcome.kind === 'failed') {
    return (
      <NotVerified reason="failed" message={errorText(outcome.error)}>
        {retry}
      </NotVerified>
    );
  }
  const offline = outcome.kind === 'offline';
  return (
    <>
      <NotVerified reason={outcome.kind} message={t(`${outcome.kind}Message`)}>
        {offline && retry}
      </NotVerified>
      {offline && <LastRecord code={code} siteId={site.siteId} />}
    </>
  );
}

export function ResultScreen({ onNext, ...props }: Props & { onNext: () => void }): ReactNode {
  const t = useStrings();
  const now = useNow();
  const { at, outcome } = props.check;
  // A clock that is set back must not keep a result young.
  const ageMs = Math.abs(Date.parse(now) - Date.parse(at));
  const age = ageMs < 5 * SECOND ? t('justNow') : t('ago', { span: formatSpan(at, now) });
  const when =
    outcome?.kind === 'verified'
      ? t('checkedAt', { time: formatTime(outcome.verification.checkedAt), age })
      : t('scannedAt', { time: formatTime(at), age });
  return (
    <Screen
      title={t('result')}
      subtitle={outcome ? when : t('checking')}
      actions={
        <Button grow variant="primary" label={t('scanNext')} icon={ScanLine} onPress={onNext} />
      }
    >
      <Result {...props} stale={ageMs > FRESH_MS} />
    </Screen>
  );
}
