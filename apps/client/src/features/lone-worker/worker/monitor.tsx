import type { Contact, LoneSession, LoneStart } from '@safety/contract';
import { repeatsCall } from '@safety/domain';
import type { Failure } from '@safety/sync';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useSync } from '../../../core';
import { useStoredMe } from '../../../core/account';
import { useLanguageChoice } from '../../../core/language-choice';
import { StayAwake } from '../../../platform/stay-awake';
import { deviceLanguage } from '../../../ui/language/current';
import type { MessageKind } from '../offline';
import { useResponders, useRunningSession } from './confirmed';
import { useMessages } from './messages';
import { useKeptSignInNote, type SignInNote } from './sign-in-note';
import { tappedHere, usePosition } from './position';
import { useReliance } from './reliance';
import { useReminders } from './reminders';

export interface Monitor {
  /** As the server last confirmed it. Undefined while it is read from the disk. */
  session: LoneSession | null | undefined;
  /** There is a session, or a start on its way, to check in to or to end. */
  begun: boolean;
  /** What the worker has done that the server has not confirmed. */
  unsent: readonly MessageKind[];
  refusal: Failure | null;
  /** The session has ended, but not by a tap on this device. */
  endedElsewhere: boolean;
  /** Those who have the open alert, or else those who would get one. */
  contacts: readonly Contact[] | undefined;
  position: ReturnType<typeof usePosition>;
  start: (details: Omit<LoneStart, 'id'>) => Promise<void>;
  tap: (kind: Exclude<MessageKind, 'start'>, extra?: { keepWorking: true }) => Promise<void>;
  /** The worker has seen the refusal or the ending. */
  dismiss: () => Promise<void>;
}

const MonitorContext = createContext<Monitor | null>(null);

function signInNoteOf({ session, unsent, refusal, contacts }: Monitor): SignInNote | null {
  const note = {
    dueAt: session?.dueAt ?? null,
    contact: contacts && (contacts.find(({ phone }) => phone) ?? null),
  };
  if (unsent.includes('help')) return { ...note, state: 'helpUnsent' };
  if (session) return { ...note, state: session.state === 'alert' ? 'alert' : 'running' };
  return unsent.includes('start') && !refusal ? { ...note, state: 'starting' } : null;
}

/** The signed-in person's own session, with its reminders and position. Mount it once, around the app. */
export function MonitorProvider({ children }: PropsWithChildren): ReactNode {
  const sync = useSync();
  const { unconfirmed, unstored, send, dropRefused } = useMessages();
  const session = useRunningSession(unstored);
  const calledOff = (id: string): boolean =>
    unconfirmed.some(({ kind, sessionId }) => kind === 'end' && sessionId === id);
  const sessionId =
    session?.id ??
    unconfirmed.find(
      ({ kind, sessionId, failure }) => kind === 'start' && (failure ?? !calledOff(sessionId)),
    )?.sessionId;
  const current = unconfirmed.filter(
    (message) => message.kind === 'help' || message.sessionId === sessionId,
  );
  const unsent = current.map(({ kind }) => kind);
  const justCalled = (): boolean =>
    current.some(({ kind, at }) => kind === 'help' && at && repeatsCall(at, sync.now()));

  const responders = useResponders(sessionId !== undefined);
  const isLeaving = unsent.includes('end') || Boolean(session?.finishedAt);
  const position = usePosition(isLeaving ? null : session);
  useReminders(session);

  const [countsOnIt, setCountsOnIt] = useReliance();
  if (session && countsOnIt === isLeaving) setCountsOnIt(!isLeaving);

  const monitor: Monitor = {
    session,
    begun: sessionId !== undefined,
    unsent,
    refusal: unconfirmed.find(({ failure }) => failure)?.failure ?? null,
    endedElsewhere: countsOnIt && session === null,
    contacts: session?.alertId ? session.alerted : responders,
    position,
    start(details) {
      const id = uuid();
      return send('start', { ...details, id }, tappedHere(id, sync.now()));
    },
    async tap(kind, extra) {
      // The call that is waiting is hurried on. A second would only sound the alarm twice.
      if (kind === 'help' && justCalled()) return void sync.syncNow();
      const tap = { id: uuid(), sessionId: sessionId ?? uuid(), at: sync.now() };
      const body = { ...tap, ...extra, location: position.latest() };
      await send(kind, body, tappedHere(tap.sessionId, tap.at));
    },
    dismiss() {
      setCountsOnIt(false);
      return dropRefused();
    },
  };
  const me = useStoredMe();
  // Not the language on screen, which is English for as long as the chosen one is slow to arrive.
  const language = useLanguageChoice(me) ?? deviceLanguage;
  const worker = { userId: sync.userId, name: me?.name ?? session?.userName ?? '', language };
  useKeptSignInNote(session === undefined ? undefined : signInNoteOf(monitor), worker);
  return (
    <MonitorContext value={monitor}>
      {unsent.includes('help') && <StayAwake />}
      {children}
    </MonitorContext>
  );
}

export function useMonitor(): Monitor {
  const monitor = use(MonitorContext);
  if (!monitor) throw new Error('This screen belongs inside MonitorProvider.');
  return monitor;
}
