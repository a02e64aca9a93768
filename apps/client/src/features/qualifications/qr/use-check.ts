import {
  ApiError,
  NoConnection,
  QR_REFUSALS,
  qrClaimsOf,
  verifyQr,
  type QrRefusal,
  type QrVerification,
} from '@safety/contract';
import { SECOND, type Instant } from '@safety/domain';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useMe, useSync } from '../../../core';
import { useOverlays } from '../../../ui';
import { logScan } from './offline';
import { useStrings } from './strings';

/** There is a queue at the gate. */
const PATIENCE_MS = 10 * SECOND;

type Outcome =
  | { kind: 'verified'; verification: QrVerification }
  | { kind: QrRefusal | 'notAllowed' }
  | { kind: 'offline' }
  | { kind: 'failed'; error: unknown };

export interface Check {
  id: string;
  code: string;
  siteId: string | null;
  at: Instant;
  /** Undefined until the server has answered. */
  outcome?: Outcome;
}

interface Checker {
  check: Check | undefined;
  start: (code: string, siteId: string | null) => void;
  clear: () => void;
}

export const useMayVerify = (): boolean => verifyQr.access.roles.includes(useMe().role);

/** The latest check alone: starting one drops the last, and a late answer to that is ignored. */
export function useCheck(): Checker {
  const t = useStrings();
  const sync = useSync();
  const { toast } = useOverlays();
  const mayVerify = useMayVerify();
  const [check, setCheck] = useState<Check>();

  async function outcomeOf({ id, code, siteId, at }: Check): Promise<Outcome> {
    // A stray code, which may hold a password, stays off the disk.
    const ours = qrClaimsOf(code) ? code : null;
    const log = (outcome: 'unanswered' | 'notAllowed'): Promise<void> =>
      sync
        .enqueue(logScan, { params: { id }, body: { outcome, code: ours, siteId, at } })
        .catch(() => toast(t('notLogged'), 'danger'));

    if (!mayVerify) {
      await log('notAllowed');
      return { kind: ours ? 'notAllowed' : 'unrecognised' };
    }
    try {
      const body = { code, siteId };
      const verification = await sync.call(verifyQr, { body }, { timeoutMs: PATIENCE_MS });
      return { kind: 'verified', verification };
    } catch (error) {
      const refusal = QR_REFUSALS.find((one) => error instanceof ApiError && error.code === one);
      if (refusal) return { kind: refusal };
      await log('unanswered');
      return error instanceof NoConnection ? { kind: 'offline' } : { kind: 'failed', error };
    }
  }

  return {
    check,
    start(code, siteId) {
      const started = { id: uuid(), code, siteId: mayVerify ? siteId : null, at: sync.now() };
      setCheck(started);
      void outcomeOf(started).then((outcome) =>
        setCheck((current) => (current === started ? { ...started, outcome } : current)),
      );
    },
    clear: () => setCheck(undefined),
  };
}
