import { randomUUID } from 'node:crypto';
import {
  headersOf,
  createClient,
  putFile,
  readAnswer,
  urlOf,
  type Call,
  type SignedIn,
  type User,
} from '@safety/contract';
import { startSession, type Services } from '@safety/server';

/** A person using the API of a running server. */
export interface Actor extends User {
  token: string;
  call: Call;
  /** Stores a file, and answers its key. */
  upload(bytes: Uint8Array | Blob, key?: string): Promise<string>;
}

export function actorAt(serverUrl: string, { token, user }: SignedIn): Actor {
  const connection = { serverUrl, token: () => token };
  return {
    ...user,
    token,
    call: createClient(connection),
    async upload(bytes, key = randomUUID()) {
      const response = await fetch(urlOf(connection, putFile, { params: { key } }), {
        method: putFile.method,
        headers: headersOf(connection),
        body: bytes instanceof Blob ? bytes : new Uint8Array(bytes),
        // Otherwise fetch keeps a copy of all that it has sent.
        redirect: 'error',
      });
      return readAnswer(putFile.response, { status: response.status, body: await response.text() })
        .key;
    },
  };
}

/** Opens a session from inside the server, so that nobody needs a preset password. */
export async function actAs(
  services: Services,
  person: { id: string; orgId: string },
): Promise<Actor> {
  const { HOST, PORT } = services.settings;
  const host = HOST.includes(':') ? `[${HOST}]` : HOST;
  return actorAt(`http://${host}:${PORT}`, await startSession(services, person));
}
