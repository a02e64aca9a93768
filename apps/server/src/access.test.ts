import * as contract from '@safety/contract';
import { test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';
import { cases, endpoints, nameOf } from './endpoints.test-support';

let tables;

/** A digest of every row that the organization has. */
async function rowsOf(server, orgId) {
  tables ??= await server.sql(
    `select table_name as name, 'org_id' as key from information_schema.columns
     where table_schema = 'public' and column_name = 'org_id'
     union all select 'organizations', 'id' order by 1`,
  );
  const digests = tables.map(
    ({ name, key }) =>
      `(select md5(string_agg(t::text, '' order by t::text)) from ${name} t where ${key} = $1) as ${name}`,
  );
  const query = { name: 'digests', text: `select ${digests.join(', ')}`, values: [orgId] };
  return (await server.services.pool.query(query)).rows;
}

test('the server has exactly the endpoints of the contract, and describes each', async ({
  server,
}) => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(endpoints.map(nameOf).sort());
});

test('only these endpoints are open to strangers', () => {
  expect(
    endpoints
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /health',
    'POST /auth/invitations/accept',
    'POST /auth/login',
    'POST /auth/mfa/resend',
    'POST /auth/mfa/verify',
    'POST /auth/password/forgot',
    'POST /auth/password/reset',
  ]);
});

describe('turns away a stranger, a wrong role, a colleague, another organization and the free plan', () => {
  for (const endpoint of endpoints.filter(({ access }) => access !== 'public')) {
    test(nameOf(endpoint), async ({ server, org }) => {
      const found = cases.find((candidate) => candidate.endpoint === endpoint);
      expect(found, "a case in the feature's .access.ts").toBeDefined();
      const outsider = await server.createAdmin({ name: 'Rival' });
      const colleague = await org.addPerson(found.by, 'Another Person');
      const { secret = org[found.by].id, ...parts } = (await found.arrange?.(org, server)) ?? {};

      async function send(person) {
        const isJson = typeof endpoint.body === 'object';
        const response = await fetch(contract.urlOf({ serverUrl: server.url }, endpoint, parts), {
          method: endpoint.method,
          headers: {
            ...(person && { authorization: `Bearer ${person.token}` }),
            ...(isJson && { 'content-type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(parts.body) : parts.body,
        });
        return { status: response.status, text: await response.text() };
      }

      async function expectOf(person, expectation) {
        const { status, text } = await send(person);
        expect(status, text).toBeLessThan(expectation === 'allowed' ? 300 : 500);
        if (expectation === 'refused') expect(status, text).toBeGreaterThanOrEqual(400);
        if (expectation !== 'allowed') expect(text).not.toContain(secret);
      }

      expect((await send(null)).status).toBe(401);
      expect((await send({ token: `${org[found.by].token}x` })).status).toBe(401);
      for (const role of contract.ROLES.filter((role) => !endpoint.access.roles.includes(role))) {
        expect((await send(org[role])).status).toBe(403);
      }

      await expect
        .poll(() => server.sql('select from graphile_worker.jobs where run_at <= now()'))
        .toEqual([]);
      const before = await rowsOf(server, org.id);
      await expectOf(outsider, found.outsider);
      expect(await rowsOf(server, org.id)).toEqual(before);
      await expectOf(colleague, found.colleague);

      await org.admin.call(contract.putPlan, { body: { plan: 'free', planActive: true } });
      if (endpoint.access.paid) {
        expect((await send(org[found.by])).text).toContain('plan_required');
        await org.admin.call(contract.putPlan, { body: { plan: 'pro', planActive: true } });
      }
      if (!contract.worksWithoutMfa(endpoint)) {
        await server.sql('insert into mfa_policies values ($1)', org.id);
        expect((await send(org[found.by])).text).toContain('mfa_required');
        await server.sql('delete from mfa_policies where org_id = $1', org.id);
      }
      await expectOf(org[found.by], 'allowed');
    });
  }
});
