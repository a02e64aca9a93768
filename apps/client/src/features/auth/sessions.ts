import {
  ApiError,
  createClient,
  login,
  logout,
  renewSession,
  verifyMfa,
  type Call,
  type MfaStep,
  type SignedIn,
} from '@safety/contract';
import { advanceAge, freshAge, HOUR, SECOND, SESSION_LIFETIME_MS } from '@safety/domain';
import { outbox, serialQueue, Sync, type OfflineFeature } from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { Observable } from '../../core/observable';
import { clearCache } from '../../platform/clear-cache';
import { deviceName } from '../../platform/device-name';
import { openDisk } from '../../platform/disk';
import { openPeers } from '../../platform/peers';
import { dropPushToken } from '../../platform/push';
import { serverUrl } from '../../platform/server-url';
import { openFileStorage } from '../../platform/file-storage';
import { currentLocale } from '../../ui/language/current';
import { storedSession, unsentCounts, type StoredSession } from './stored-session';

type SignOutReason = 'asked' | 'refused' | 'tooLongOffline';

interface OpenSession {
  status: 'signedIn';
  id: string;
  userId: string;
  sync: Sync;
  credential: { token: string };
}

export type SessionState =
  | { status: 'opening' }
  /** The device's storage could not be read, which is not a sign-out. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; unsent: number; reason?: SignOutReason }
  | OpenSession;

const RENEW_AFTER_MS = HOUR;
const RENEW_TIMEOUT_MS = 10 * SECOND;

const server = { serverUrl, language: currentLocale };
const callWith = (token: string): Call => createClient({ ...server, token: () => token });

/** Who is signed in on this device, with their open store. Every tab follows the one stored session. */
export class Sessions extends Observable {
  state: SessionState = { status: 'opening' };
  /** For the endpoints that need no sign-in. */
  readonly call = createClient(server);

  private readonly tabs = openPeers('session');
  private readonly queue = serialQueue();

  constructor(private readonly features: readonly OfflineFeature[]) {
    super();
    this.tabs.listen(() => void this.syncNow());
  }

  /** Opens the stored session if need be, and sends and pulls what there is. Never rejects. */
  async syncNow(): Promise<void> {
    await this.refresh((sync) => sync.syncNow());
  }

  /** As `syncNow`, but leaves entries that are backing off to their timers. */
  async poll(): Promise<void> {
    await this.refresh((sync) => sync.poll());
  }

  /** Answers the code step, if one has to follow. */
  async signIn(email: string, password: string): Promise<MfaStep | undefined> {
    const answer = await this.call(login, { body: { email, password, device: deviceName() } });
    if ('mfaToken' in answer) return answer;
    await this.begin(answer);
    return undefined;
  }

  async giveCode(mfaToken: string, code: string): Promise<void> {
    const body = { mfaToken, code, device: deviceName() };
    await this.begin(await this.call(verifyMfa, { body }));
  }

  async begin({ token, user }: SignedIn): Promise<void> {
    // One turn, so that no other sign-in comes between and is overwritten without being ended.
    await this.inTurn(async () => {
      // A stored session that cannot be read must not stand in the way of the next.
      await this.end('asked').catch(() => undefined);
      const session = { id: uuid(), token, userId: user.id, age: freshAge(Date.now()) };
      await storedSession.write(session);
      this.tabs.announce([]);
      await this.follow(session);
    });
    void this.syncNow();
  }

  signOut(): Promise<void> {
    return this.inTurn(() => this.end('asked'));
  }

  private async refresh(work: (sync: Sync) => Promise<void>): Promise<void> {
    try {
      const session = await this.inTurn(() => this.restore());
      if (!session || this.state.status !== 'signedIn') return;
      const working = work(this.state.sync);
      const renewed = session.age.ageMs > RENEW_AFTER_MS && (await this.renew(session));
      if (renewed) await this.ifStill(session.id, () => this.keep(renewed));
      await working;
    } catch {
      if (this.state.status === 'opening') this.publish({ status: 'unreadable' });
    }
  }

  private async restore(): Promise<StoredSession | null> {
    const stored = await storedSession.read();
    let session = stored && { ...stored, age: advanceAge(stored.age, Date.now()) };
    if (session && session.age.ageMs >= SESSION_LIFETIME_MS) {
      // The device's clock may be wrong, so the server has the last word if it can be reached.
      session = await this.renew(session);
      if (!session) return this.end('tooLongOffline').then(() => null);
    }
    await (session ? this.keep(session) : this.follow(null));
    return session;
  }

  private async keep(session: StoredSession): Promise<void> {
    // A full disk must not lock anyone out of their work.
    await storedSession.write(session).catch(() => undefined);
    await this.follow(session);
  }

  private async renew(session: StoredSession): Promise<StoredSession | null> {
    try {
      const { token } = await callWith(session.token)(
        renewSession,
        {},
        { timeoutMs: RENEW_TIMEOUT_MS },
      );
      return { ...session, token, age: freshAge(Date.now()) };
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) this.refused(session.id);
      return null;
    }
  }

  private refused(id: string): void {
    this.ifStill(id, () => this.end('refused')).catch(() => undefined);
  }

  /** An answer may arrive after this sign-in has given way to another. */
  private ifStill(id: string, work: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if ((await storedSession.read())?.id === id) await work();
    });
  }

  /** Ends the stored session, which this tab may not have opened yet. */
  private async end(reason: SignOutReason): Promise<void> {
    const stored = await storedSession.read();
    if (!stored) return this.follow(null);
    // Offline, the server's session runs out by itself; the device no longer has its token. Until
    // then the server would go on pushing this person's alerts to it, so the push token is dropped.
    if (reason === 'asked') {
      callWith(stored.token)(logout, {})
        .catch(() => this.inTurn(async () => (await storedSession.read()) ?? dropPushToken()))
        .catch(() => undefined);
    }
    if (this.state.status !== 'signedIn' || this.state.userId !== stored.userId) {
      // Its store is opened only to be cleared, and to have its unsent work counted.
      await Promise.allSettled([this.open(stored).then((opened) => this.leave(opened))]);
    }
    await storedSession.remove();
    this.tabs.announce([]);
    await this.follow(null, reason);
  }

  /** Brings this tab into line with the stored session. */
  private async follow(session: StoredSession | null, reason?: SignOutReason): Promise<void> {
    const { state } = this;
    if (state.status === 'signedIn') {
      if (session && state.id === session.id) return void (state.credential.token = session.token);
      this.publish({ status: 'opening' });
      // If the same person has signed in again in another tab, that tab is using the store.
      await (state.userId === session?.userId ? state.sync.close('everything') : this.leave(state));
    }
    if (session) return this.publish(await this.open(session));
    if (state.status === 'signedOut' && !reason) return;
    reason ??= state.status === 'signedIn' ? 'asked' : undefined;
    const unsent = await unsentCounts.total().catch(() => 0);
    this.publish({ status: 'signedOut', reason, unsent });
  }

  private async open({ id, userId, token }: StoredSession): Promise<OpenSession> {
    // Each store has its own, so that one account's work can never leave under another's token.
    const credential = { token };
    const sync = await Sync.open({
      userId,
      features: this.features,
      disk: await openDisk(userId),
      fileStorage: openFileStorage(userId),
      peers: openPeers(`account-${userId}`),
      connection: { ...server, token: () => credential.token },
      onTokenRefused: () => this.refused(id),
    });
    return { status: 'signedIn', id, userId, sync, credential };
  }

  private async leave({ userId, sync }: OpenSession): Promise<void> {
    // Neither a full nor a failing disk may keep someone signed in.
    await Promise.allSettled([
      unsentCounts.set(userId, sync.store.rows(outbox)?.length ?? 0),
      sync.close('own work').finally(clearCache),
    ]);
  }

  private publish(state: SessionState): void {
    this.state = state;
    this.notify();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.queue(() => this.tabs.exclusively('change', work));
  }
}
