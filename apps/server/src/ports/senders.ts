// What a deployment may hand in. A sender resolves once its provider has taken the message, and
// rejects if it should be tried again. `signal` aborts when the server has stopped waiting.

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** Send it at high priority, with the sound `alarm.wav`, on the Android channel `alarms`. */
  urgent: boolean;
  /** Must reach the app as the notification's data, so that a tap opens the alert. */
  data: { alertId: string };
}

export interface PushSender {
  /** `dead_token` makes the server forget the token. */
  send(message: PushMessage, signal: AbortSignal): Promise<'sent' | 'dead_token'>;
}

export interface SmsSender {
  /** `to` is the number as it was typed into the person's record. */
  send(message: { to: string; text: string }, signal: AbortSignal): Promise<void>;
}

export interface Senders {
  push?: PushSender;
  sms?: SmsSender;
}
