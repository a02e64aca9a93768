import { randomUUID } from 'node:crypto';
import {
  authHeaders,
  createClient,
  putFile,
  readAnswer,
  urlOf,
  type Call,
  type User,
} from '@safety/contract';
import { startSession, type Services } from '@safety/server';

/** A person using the API of a running server. */
export interface Actor extends User {
  token: string;
  call: Call;
  /** Stores a file, and answers its key. */
  upload(bytes: Uint8Array, key?: string): Promise<string>;
}

/** Opens a session from inside the server, so that nobody needs a preset password. */
export async function actAs(
  services: Services,
  person: { id: string; orgId: string },
): Promise<Actor> {
  const { token, user } = await startSession(services, person);
  const { HOST, PORT } = services.settings;
  const host = HOST.includes(':') ? `[${HOST}]` : HOST;
  const connection = { serverUrl: `http://${host}:${PORT}`, token: () => token };
  return {
    ...user,
    token,
    call: createClient(connection),
    async upload(bytes, key = randomUUID()) {
      const response = await fetch(urlOf(connection, putFile, { params: { key } }), {
        method: putFile.method,
        headers: authHeaders(connection),
        body: new Uint8Array(bytes),
      });
      return readAnswer(putFile.response, { status: response.status, body: await response.text() })
        .key;
    },
  };
}
