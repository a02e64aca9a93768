import { confirmMfa, login, setUpMailMfa, setUpMfa, verifyMfa } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { URI } from 'otpauth';

export const STEP = 30 * SECOND;

/** What an authenticator app that has been given `uri` shows, now or some steps away. */
export const authenticator =
  (server, uri: string) =>
  (steps = 0) =>
    URI.parse(uri).generate({ timestamp: Date.parse(server.clock.now()) + steps * STEP });

/** Accepts the person's invitation, and gives the steps by which they sign in. */
export async function join(server, person) {
  const password = (person.password ??= await server.choosePassword(person));
  const signIn = (given = password, device?: string) =>
    server.stranger(login, { body: { email: person.email, password: given, device } });
  const verify = async (code: string, step?) =>
    server.stranger(verifyMfa, { body: { mfaToken: (step ?? (await signIn())).mfaToken, code } });
  const mailedCode = async () => (await server.mailbox.next(person.email, /sign-in code/)).code;
  return { ...person, signIn, verify, mailedCode };
}

/** Stops the server's clock, so that no code goes stale during a test, and leaves it on a fresh step. */
export async function withAuthenticator(server, person) {
  const joined = await join(server, person);
  server.clock.set(server.clock.now());
  const { secret, uri } = await person.call(setUpMfa, { body: { password: joined.password } });
  const code = authenticator(server, uri);
  const { recoveryCodes } = await person.call(confirmMfa, { body: { code: code() } });
  server.clock.advance(10 * STEP);
  return { ...joined, secret, code, recoveryCodes };
}

export async function withMailCodes(server, person) {
  const joined = await join(server, person);
  await person.call(setUpMailMfa, { body: { password: joined.password } });
  const code = await joined.mailedCode();
  return { ...joined, ...(await person.call(confirmMfa, { body: { code } })) };
}

/** "ok", or the code that the call was refused with. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** The sorted outcomes of calls that are made at the same moment. */
export const atOnce = async (length: number, call: (index: number) => Promise<unknown>) =>
  (await Promise.all(Array.from({ length }, (_, index) => outcome(call(index))))).sort();
