import * as api from '@safety/contract';
import { atOnce, join, outcome, withMailCodes } from '@safety/testing/accounts';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const change = ({ admin }, { id }, body) => admin.call(api.updateUser, { params: { id }, body });
const follow = (server, endpoint, { token }) =>
  outcome(server.stranger(endpoint, { body: { token, password: 'gravel pit at dawn' } }));

async function resetLink(server, { email }) {
  await server.stranger(api.forgotPassword, { body: { email } });
  return server.mailbox.next(email, /Reset/);
}

test('deactivation ends sign-ins and links for good, even sign-ins under way', async ({
  server,
  org,
}) => {
  const worker = await join(server, org.worker);
  const link = await resetLink(server, worker);
  await atOnce(7, (n) => (n === 3 ? change(org, worker, { active: false }) : worker.signIn()));
  expect(await server.sql('select from sessions where user_id = $1', worker.id)).toEqual([]);
  expect(await outcome(worker.signIn())).toBe('wrong_credentials');

  await change(org, worker, { active: true });
  expect(await outcome(worker.call(api.getPlan, {}))).toBe('signed_out');
  expect(await follow(server, api.resetPassword, link)).toBe('link_spent');
  expect(await worker.signIn()).toHaveProperty('token');
});

test('a person who is reactivated before they ever joined is invited anew', async ({
  server,
  org,
}) => {
  const first = await server.mailbox.next(org.worker.email);
  await change(org, org.worker, { active: false });
  await change(org, org.worker, { active: true });
  expect(await follow(server, api.acceptInvitation, first)).toBe('link_spent');
  expect(
    await follow(server, api.acceptInvitation, await server.mailbox.next(org.worker.email)),
  ).toBe('ok');
});

test('a change of address voids what was mailed to the old one, even if it is changed back', async ({
  server,
  org,
}) => {
  const worker = await withMailCodes(server, org.worker);
  const link = await resetLink(server, worker);
  const [step, code] = [await worker.signIn(), await worker.mailedCode()];
  await change(org, worker, { email: `new-${worker.email}` });
  await change(org, worker, { email: worker.email });
  expect(await follow(server, api.resetPassword, link)).toBe('link_spent');
  expect(await outcome(worker.verify(code, step))).toBe('mfa_step_ended');
  expect(await outcome(worker.call(api.getPlan, {}))).toBe('ok');
});

test('a person without an address cannot sign in, and is invited when they get one', async ({
  server,
  org,
}) => {
  const { id, call, email } = org.worker;
  await change(org, org.worker, { email: null });
  expect(await outcome(call(api.getPlan, {}))).toBe('signed_out');
  expect((await org.admin.call(api.getAccountAccess, { params: { id } })).state).toBe('noAddress');
  expect(await outcome(org.admin.call(api.resendInvitation, { params: { id } }))).toBe('conflict');
  await change(org, org.worker, { email: `new-${email}` });
  expect(
    await follow(server, api.acceptInvitation, await server.mailbox.next(`new-${email}`)),
  ).toBe('ok');
});

test.for([true, false])(
  'the password goes with the address, so the next one is invited (active: %s)',
  async (active, { server, org }) => {
    const worker = await join(server, org.worker);
    await change(org, worker, { active });
    await change(org, worker, { email: null });
    await change(org, worker, { email: worker.email, active: true });
    expect(await outcome(worker.signIn())).toBe('wrong_credentials');
    const invitation = await server.mailbox.next(worker.email, /invitation/);
    expect(await follow(server, api.acceptInvitation, invitation)).toBe('ok');
  },
);

test('a change of role holds from the next request', async ({ org }) => {
  const deputy = await org.addPerson('admin', 'Dee Deputy');
  await deputy.call(api.getMfaPolicy, {});
  await change(org, deputy, { role: 'worker' });
  expect(await outcome(deputy.call(api.getMfaPolicy, {}))).toBe('forbidden');
});
