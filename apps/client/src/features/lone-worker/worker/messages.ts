import type { Input, LoneSession } from '@safety/contract';
import { outbox, remove, type Change, type Command, type Failure } from '@safety/sync';
import { useRows, useSync } from '../../../core';
import { commands, type MessageKind } from '../offline';
import { useMemoryQueue, type Message } from './memory-queue';

type BodyOf<Kind extends MessageKind> = Input<(typeof commands)[Kind]['endpoint']>['body'];

/** Something the worker did that the server has not confirmed. */
export interface Unconfirmed {
  kind: MessageKind;
  sessionId: string;
  /** When it was tapped. A start has no time. */
  at?: string;
  failure: Failure | null;
}

interface Messages {
  unconfirmed: Unconfirmed[];
  /** The server's answer to a message that could not be queued. */
  unstored?: LoneSession;
  send: <Kind extends MessageKind>(kind: Kind, body: BodyOf<Kind>, along: Change) => Promise<void>;
  /** Gives up what the server has refused, and the taps that wait for a start which it refused. */
  dropRefused: () => Promise<void>;
}

const KINDS = Object.keys(commands) as MessageKind[];

function unconfirmedOf({ kind, body, failure }: Message): Unconfirmed {
  return { kind, failure, at: body.at, sessionId: body.sessionId ?? body.id };
}

export function useMessages(): Messages {
  const sync = useSync();
  const memoryQueue = useMemoryQueue();
  const queued = (useRows(outbox) ?? []).flatMap(({ id, command, input, failure }) => {
    const kind = KINDS.find((candidate) => commands[candidate].name === command);
    return kind ? [{ id, ...unconfirmedOf({ ...(input as Message), kind, failure }) }] : [];
  });
  const neverStarted = (sessionId: string): boolean =>
    queued.some(
      (entry) => entry.kind === 'start' && entry.failure && entry.sessionId === sessionId,
    );
  const refused = queued
    .filter(
      ({ kind, failure, sessionId }) => kind !== 'help' && (failure ?? neverStarted(sessionId)),
    )
    .map(({ id }) => remove(outbox, id));

  return {
    unconfirmed: [...queued, ...memoryQueue.waiting.map(unconfirmedOf)],
    unstored: memoryQueue.answer,
    async send(kind, body, along) {
      memoryQueue.dropRefused();
      await sync
        .enqueue(commands[kind] as Command, { body }, { along: [...refused, along] })
        .catch(() => memoryQueue.send({ kind, body, failure: null }));
    },
    async dropRefused() {
      memoryQueue.dropRefused();
      await sync.store.write(refused).catch(() => undefined);
    },
  };
}
