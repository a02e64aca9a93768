// What a deployment may hand in. A sender resolves once its provider has taken the message, and
// otherwise rejects, best with a `Failure`. `signal` aborts when the server has stopped waiting.
import type { Failure } from './failures';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /**
   * Send it at high priority, with the sound `alarm.wav`, on the Android channel `alarms`. The
   * channel for the rest is `notices`.
   */
  urgent: boolean;
  /** Must reach the app as the notification's data, so that a tap opens the alert. */
  data: { alertId: string };
}

export interface PushSender {
  /** `dead_token` makes the server forget the token. A ticket is later handed to `receipts`. */
  send(
    message: PushMessage,
    signal: AbortSignal,
  ): Promise<'sent' | 'dead_token' | { ticket: string }>;
  /** What became of up to 300 messages, by ticket. One that is left out is asked about again. */
  receipts?(
    tickets: string[],
    signal: AbortSignal,
  ): Promise<Record<string, 'sent' | 'dead_token' | Failure>>;
}

export interface SmsSender {
  /** `to` is the number as it was typed into the person's record. It has no extension. */
  send(message: { to: string; text: string }, signal: AbortSignal): Promise<void>;
}

export interface Senders {
  push?: PushSender;
  sms?: SmsSender;
}
