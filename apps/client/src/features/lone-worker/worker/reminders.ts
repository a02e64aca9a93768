import type { LoneSession } from '@safety/contract';
import { alertTime, reminderTimes, SECOND } from '@safety/domain';
import { pullState } from '@safety/sync';
import { useEffect } from 'react';
import { useRow, useSync } from '../../../core';
import { dismissReminders, openAlarmSettings, setReminders } from '../../../platform/notifications';
import { onReturnToFront } from '../../../platform/wake';
import { formatTime } from '../../../ui/format';
import { useNotifications } from '../../alerts';
import { useWatchStrings } from '../watch-strings';

/**
 * Keeps the device's reminders on the deadline that the server has confirmed. They are left in
 * place at sign-out, because monitoring goes on.
 */
export function useReminders(session: LoneSession | null | undefined): void {
  const t = useWatchStrings();
  const sync = useSync();
  const { permission } = useNotifications();
  const dueAt = session && (session.state === 'alert' ? null : session.dueAt);
  const isEndTime = dueAt === session?.endsAt;
  // The system keeps them by the device's clock, so they are set again when that proves to have moved.
  const clockShift = Math.round((useRow(pullState, 'pull')?.clockOffsetMs ?? 0) / (10 * SECOND));

  useEffect(() => {
    if (dueAt === undefined) return undefined;
    const reminderAt = (at: string, due: string): Parameters<typeof setReminders>[0][number] => {
      const alert = alertTime(due);
      const warning = isEndTime ? 'endReminder' : 'reminder';
      return {
        inMs: Date.parse(at) - Date.parse(sync.now()),
        title: t(isEndTime ? 'endTime' : 'due'),
        body: t(at < alert ? warning : 'tooLate', { alert: formatTime(alert) }),
      };
    };
    const schedule = (): void => {
      const all = dueAt ? reminderTimes(dueAt).map((at) => reminderAt(at, dueAt)) : [];
      // It fails without permission, which the screen shows, and is tried again when that changes.
      setReminders(all.filter(({ inMs }) => inMs > 0)).catch(() => undefined);
    };
    schedule();
    // Android decides whether one is exact as it is set, and the worker may just have allowed that.
    return dueAt && openAlarmSettings ? onReturnToFront(schedule) : undefined;
  }, [dueAt, isEndTime, clockShift, permission, sync, t]);

  const isOver = session === null;
  useEffect(() => {
    if (isOver || (dueAt && dueAt > sync.now())) dismissReminders().catch(() => undefined);
  }, [isOver, dueAt, sync]);
}
