// JUNK_SEED chooses other junk. JUNK_ROUNDS adds rounds with more of it, each in a new organization.
import { randomUUID } from 'node:crypto';
import * as contract from '@safety/contract';
import { withAuthenticator } from '@safety/testing/accounts';
import { junkFor, NOT_JSON, placesIn } from '@safety/testing/junk';
import { test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';
import { z } from 'zod';
import { createRandom } from '../../../dev/random';
import { cases, endpoints, nameOf } from './endpoints.test-support';

const SEED = process.env.JUNK_SEED ?? '1';
const ROUNDS = Number(process.env.JUNK_ROUNDS ?? 0);
const HOLE = 'JUNK-GOES-HERE';
const reads = endpoints.filter(({ method }) => method === 'GET');
let shared;

async function asStranger({ worker, colleague }, server, endpoint) {
  const { shape = {} } = endpoint.body ?? {};
  const body = { email: worker.email, password: 'gravel pit at dawn' };
  if (shape.token) {
    if (endpoint === contract.resetPassword) {
      await server.choosePassword(colleague);
      await server.stranger(contract.forgotPassword, { body: { email: colleague.email } });
    }
    body.token = (await server.mailbox.next(colleague.email, /invitation|Reset/)).token;
  } else if (shape.mfaToken || shape.password) {
    const { password, signIn, code } = await withAuthenticator(server, worker);
    Object.assign(body, await signIn(), { password, code: code() });
  }
  return { body };
}

/** An id of nothing, and of each kind of record that the organization has. */
async function idsIn(server, org) {
  const rows = await server.sql(
    `select distinct on (kind) record_id as id from history where org_id = $1
     union all (select key from files where org_id = $1 limit 1)`,
    org.id,
  );
  const known = [org, org.admin, org.supervisor, org.worker, ...rows].map(({ id }) => id);
  return [...known, randomUUID(), '00000000-0000-0000-0000-000000000000'];
}

/** Sends `parts`, with `junk` as it stands in place of their hole. */
async function send(server, person, endpoint, parts, junk = '""', [type, raw] = []) {
  const text = junk.startsWith('"') ? JSON.parse(junk) : junk;
  const inAddress = text.isWellFormed() ? encodeURIComponent(text.slice(0, 1000)) : '%ED%A0%BD';
  const isJson = typeof endpoint.body === 'object';
  const body = isJson ? JSON.stringify(parts.body)?.replace(`"${HOLE}"`, () => junk) : parts.body;
  const url = contract.urlOf({ serverUrl: server.url }, endpoint, parts);
  const response = await fetch(
    url.replace(HOLE, () => inAddress),
    {
      method: endpoint.method,
      headers: {
        ...(person && { authorization: `Bearer ${person.token}` }),
        ...((type ?? isJson) && { 'content-type': type ?? 'application/json' }),
      },
      body: raw ?? (endpoint.body && body),
    },
  );
  // A download that breaks off halfway throws here.
  await response.arrayBuffer();
  return response.status;
}

/** The valid input with one part spoiled. `count` of them fit the schema, and so reach the handler. */
function* spoil(random, endpoint, valid, count, ids, realCursor) {
  const parts = ['params', 'query', 'body'].filter((part) => typeof endpoint[part] === 'object');
  const schema = z.object(Object.fromEntries(parts.map((part) => [part, endpoint[part]])));
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const places = placesIn(described, valid).filter(
    ({ name }) => !/^(\.params|\.query)?$/.test(name),
  );
  const left = { fits: count, misfits: Math.max(1, count / 4) };
  const tried = new Set();
  for (let draw = 0; draw < 10 * (count + 1) && places.length > 0; draw++) {
    const place = random.pick(places);
    const junk = junkFor(random, place, ids, realCursor);
    const what = `${place.name} = ${junk.slice(0, 200)}`;
    const isText = junk.startsWith('"') || place.name.startsWith('.body');
    const { success } = schema.safeParse(place.put(isText ? JSON.parse(junk) : junk));
    if (tried.has(what) || left[success ? 'fits' : 'misfits']-- <= 0) continue;
    tried.add(what);
    const input = place.put(HOLE);
    // Under an id that has been used, a write is only a repeat, and its content is never looked at.
    const named = valid.body?.id
      ? 'body'
      : endpoint.method === 'PUT' && random.oneIn(4) && 'params';
    if (input[named]?.id && input[named].id !== HOLE) {
      input[named] = { ...input[named], id: randomUUID() };
    }
    yield { what, input, junk };
  }
}

/** These hash a password or make a file, so their handlers are reached only in added rounds. */
const isSlow = (endpoint) =>
  endpoint.body?.shape?.password ||
  endpoint.response === 'bytes' ||
  endpoint === contract.createImport;
/** After junk here, a person may be signed out, demoted or erased. */
const changesAccess = ({ method, path }) =>
  method !== 'GET' && /^\/(auth|org\/|users\/|teams|deletion)/.test(path);

async function arrange(server, org, endpoint) {
  const found = cases.find((one) => one.endpoint === endpoint);
  const input = await (found ?? { arrange: asStranger }).arrange?.(org, server, endpoint);
  return { org, caller: org[found?.by], valid: { params: {}, query: {}, ...input } };
}

async function tryEndpoint(server, endpoint, { org, caller, valid }, random, count) {
  async function check(what, ...request) {
    const status = await send(server, ...request);
    const logged = status === 500 && server.logLines.findLast((line) => line.includes('"err"'));
    expect.soft(status, `${what}\n${logged}`).not.toBe(500);
  }

  const { cursor } = endpoint === contract.getChanges ? await caller.call(endpoint, valid) : {};
  const realCursor = cursor && JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const ids = await idsIn(server, org);
  for (const { what, input, junk } of spoil(random, endpoint, valid, count, ids, realCursor)) {
    await check(what, caller, endpoint, input, junk);
  }
  if (endpoint.method === 'GET') return count && check('the valid input', caller, endpoint, valid);
  const notJson = random.pick(NOT_JSON);
  await check(`a body of ${notJson}`, caller, endpoint, valid, undefined, notJson);

  // Junk that was taken must not break what reads it back. In the shared organization, reads come last.
  if (org === shared || ROUNDS === 0) return;
  await check('a pull afterwards', caller, contract.getChanges, {});
  for (const read of reads.filter(({ path }) =>
    path.startsWith(`/${endpoint.path.split('/')[1]}`),
  )) {
    await check(`${nameOf(read)} afterwards`, org.admin, read, { params: valid.params });
  }
}

describe('junk gives no 500', () => {
  for (const endpoint of [...endpoints.filter((one) => !reads.includes(one)), ...reads]) {
    test(
      nameOf(endpoint),
      async ({ server }) => {
        const random = createRandom(`${SEED} ${nameOf(endpoint)}`);
        const attempt = (setting, count) => tryEndpoint(server, endpoint, setting, random, count);
        const apart = async () => arrange(server, await server.createOrg(), endpoint);
        shared ??= await server.createOrg();
        if (isSlow(endpoint)) await attempt({ org: shared, caller: shared.admin, valid: {} }, 0);
        else if (changesAccess(endpoint)) await attempt(await apart(), 2);
        // A case may need a name or a state that an earlier one has used up.
        else await attempt(await arrange(server, shared, endpoint).catch(apart), 2);

        for (let round = 0; round < ROUNDS; round++) {
          await attempt(await apart(), isSlow(endpoint) ? 12 : 30);
        }
      },
      (1 + ROUNDS) * 60_000,
    );
  }
});
