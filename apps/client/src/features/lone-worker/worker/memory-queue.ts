import { ApiError, type LoneSession } from '@safety/contract';
import type { Command, Failure } from '@safety/sync';
import { useEffect, useRef, useState } from 'react';
import { useSync } from '../../../core';
import { commands, type MessageKind } from '../offline';

export interface Message {
  kind: MessageKind;
  body: { id: string; sessionId?: string; at?: string };
  failure: Failure | null;
}

interface MemoryQueue {
  waiting: readonly Message[];
  /** The server's latest answer. */
  answer?: LoneSession;
  send: (message: Message) => void;
  dropRefused: () => void;
}

/** A full disk must not stop a check-in or a call for help, so what cannot be queued is sent from here. */
export function useMemoryQueue(): MemoryQueue {
  const { call } = useSync();
  const [waiting, setWaiting] = useState<readonly Message[]>([]);
  const [answer, setAnswer] = useState<LoneSession>();
  const signedIn = useRef(true);
  useEffect(() => {
    signedIn.current = true;
    return () => void (signedIn.current = false);
  }, []);

  async function attempt(message: Message): Promise<void> {
    if (!signedIn.current) return;
    const { endpoint, lane } = commands[message.kind] as Command;
    const becomes = (...rest: Message[]): void =>
      setWaiting((all) => all.flatMap((other) => (other === message ? rest : other)));
    try {
      setAnswer((await call(endpoint, { body: message.body }, lane)) as LoneSession);
      becomes();
    } catch (error) {
      const refused = error instanceof ApiError && !error.isTemporary && !lane.neverFails;
      if (refused) becomes({ ...message, failure: error });
      else setTimeout(() => void attempt(message), lane.firstWaitMs);
    }
  }

  return {
    waiting,
    answer,
    send(message) {
      setWaiting((all) => [...all, message]);
      void attempt(message);
    },
    dropRefused: () => setWaiting((all) => all.filter(({ failure }) => !failure)),
  };
}
