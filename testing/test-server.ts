import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { acceptInvitation, createClient, createUser, putTeam } from '@safety/contract';
import { createLog, createServer, foundOrganization, parseSettings } from '@safety/server';
import { actAs } from '../dev/act-as';
import { ruleBasedAssistant as assistant } from '../dev/assistant';
import { createScratchDatabase } from '../dev/databases';
import { freePort } from '../dev/free-port';
import { openMailbox } from './mailbox';

/** Follows real time until it is set or moved; `set` stops it. */
function createClock() {
  let offset = 0;
  let stoppedAt: number | undefined;
  return {
    now: () => new Date((stoppedAt ?? Date.now()) + offset).toISOString(),
    advance: (ms: number) => void (offset += ms),
    set: (instant: string) => void ([stoppedAt, offset] = [Date.parse(instant), 0]),
    reset: () => void ([stoppedAt, offset] = [undefined, 0]),
  };
}

const ZONE = 'America/Vancouver';

/**
 * Makes addresses for the fixtures' people. Their invitations go straight into the mailbox, since SMTP
 * took most of the time that an organization needs. All later mail to them goes the real way.
 */
function addressMaker({ mailer }, mailbox) {
  const uninvited = new Set<string>();
  const { send } = mailer;
  mailer.send = async (mail) => {
    const to = mail.to.address;
    return uninvited.delete(to) ? mailbox.receive({ ...mail, to }) : send(mail);
  };
  return (role: string) => {
    const address = `${role}-${randomBytes(4).toString('hex')}@example.com`;
    uninvited.add(address);
    return address;
  };
}

/** The real server on a free port, with a database, a file store and a mailbox of its own. */
export async function startTestServer({ environment = {}, ...options } = {}) {
  const database = await createScratchDatabase(process.env.TEMPLATE_DATABASE_URL);
  const mailbox = await openMailbox();
  const clock = createClock();
  const logLines: string[] = [];
  const env = {
    DATABASE_URL: database.url,
    PORT: String(await freePort()),
    COURSE_PORT: String(await freePort()),
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'safety@example.com',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'safety-files-')),
    ...environment,
  };
  const settings = parseSettings(env);
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"request failed"')) console.error(line);
    },
  });
  const { services, close } = await createServer({
    settings,
    log,
    clock: clock.now,
    assistant,
    ...options,
  });
  const url = settings.PUBLIC_URL;
  const stranger = createClient({ serverUrl: url });
  const uniqueAddress = addressMaker(services, mailbox);

  /** The admin of a new organization that has nobody else. */
  async function createAdmin({ name = 'Ridgeline', timeZone = ZONE, plan = 'pro' } = {}) {
    const first = { name: 'Ada Admin', email: uniqueAddress('admin') };
    return actAs(services, await foundOrganization(services, { name, timeZone, plan }, first));
  }

  /** An admin, and a supervisor whose team has a worker. The colleague is a worker on no team. */
  async function createOrg({ timeZone = ZONE, ...rest } = {}) {
    const admin = await createAdmin({ timeZone, ...rest });
    const addPerson = async (role, name, email = uniqueAddress(role)) =>
      actAs(services, await admin.call(createUser, { body: { name, role, email } }));
    const [supervisor, worker, colleague] = await Promise.all([
      addPerson('supervisor', 'Sam Supervisor'),
      addPerson('worker', 'Wren Worker'),
      addPerson('worker', 'Cole Colleague'),
    ]);
    const team = await admin.call(putTeam, {
      params: { id: randomUUID() },
      body: { name: 'North crew', supervisorId: supervisor.id, memberIds: [worker.id] },
    });
    return { id: admin.orgId, timeZone, admin, supervisor, worker, colleague, team, addPerson };
  }

  /** Accepts the person's invitation, and answers the password that it chose. */
  async function choosePassword({ email }) {
    const password = randomBytes(12).toString('base64url');
    const { token } = await mailbox.next(email, /invitation/);
    await stranger(acceptInvitation, { body: { token, password } });
    return password;
  }

  return {
    url,
    env,
    services,
    clock,
    mailbox,
    logLines,
    stranger,
    createAdmin,
    createOrg,
    choosePassword,
    /** A typed client for any token. */
    callWith: (token: string, language = 'en') =>
      createClient({ serverUrl: url, token: () => token, language: () => language }),
    sql: async (text: string, ...values) => (await services.pool.query(text, values)).rows,
    /** Stops the server, and leaves its database, files and mailbox for another. */
    stop: close,
    async close() {
      await close();
      await Promise.all([mailbox.close(), database.drop(), rm(env.FILES_DIR, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestOrg = Awaited<ReturnType<TestServer['createOrg']>>;
