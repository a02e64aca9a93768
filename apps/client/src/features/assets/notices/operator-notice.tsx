import { checkAssetOperator } from '@safety/contract';
import { isMet, operatorStanding, type QualificationState } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiQuery, useMe, useOrganization, useToday } from '../../../core';
import { Notice } from '../../../ui';
import { useCertificates, useCertificateTypes } from '../../certificates';
import { useDirectory, useMembers } from '../../people';
import type { ShownAsset } from '../register';
import { useNoticeStrings } from './strings';

interface Question {
  assetId: string;
  typeId: string;
  userId: string;
  /** Also says so when all is well. */
  affirm?: boolean;
}

type State = QualificationState | 'checking' | 'cannotCheck';

const REASONS = ['upcoming', 'unverified', 'rejected', 'expired'] as const;

function Verdict({ typeId, userId, affirm, state }: Question & { state: State }): ReactNode {
  const t = useNoticeStrings();
  const isMe = useMe().id === userId;
  const names = {
    name: useDirectory()?.get(userId)?.name ?? '',
    type: useCertificateTypes()?.get(typeId)?.name ?? '',
  };
  if (state === 'checking') return affirm && <Notice tone="muted" message={t(state, names)} />;
  if (state === 'cannotCheck') return <Notice tone="muted" message={t(state, names)} />;
  if (isMet({ state })) return affirm && <Notice tone="valid" message={t('holds', names)} />;
  const reason = REASONS.find((one) => one === state);
  return (
    <Notice
      tone="warning"
      title={t(isMe ? 'youLack' : 'theyLack', names)}
      message={reason ? `${t('requires', names)} ${t(reason)}` : t('requires', names)}
    />
  );
}

function FromDevice(question: Question): ReactNode {
  const held = useCertificates(question.userId);
  const asOf = { date: useToday(), timeZone: useOrganization().timeZone };
  return (
    held && <Verdict {...question} state={operatorStanding(question.typeId, held, asOf).state} />
  );
}

function FromServer(question: Question): ReactNode {
  const { assetId: id, userId, typeId } = question;
  const { data, error } = useApiQuery(checkAssetOperator, { params: { id, userId } });
  // The server may be answering about another type, while a change of it is on its way.
  if (error || (data && data.requiredTypeId !== typeId))
    return <Verdict {...question} state="cannotCheck" />;
  if (!data) return <Verdict {...question} state="checking" />;
  return <Verdict {...question} state={data.qualified ? 'valid' : 'missing'} />;
}

/** Says when the person lacks the certificate that the asset requires. */
export function OperatorNotice({
  asset: { id, requiredTypeId, rowVersion },
  ...who
}: Pick<Question, 'userId' | 'affirm'> & { asset: ShownAsset }): ReactNode {
  const members = useMembers();
  if (!requiredTypeId || !members) return null;
  const Source = members.get(who.userId) ? FromDevice : FromServer;
  return <Source key={rowVersion} assetId={id} typeId={requiredTypeId} {...who} />;
}
