import * as api from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { authenticator, join, withAuthenticator } from '@safety/testing/accounts';

const ownAffair = { by: 'worker', colleague: 'unaware', outsider: 'unaware' } as const;
const ownSecret = { by: 'worker', colleague: 'refused', outsider: 'refused' } as const;
const byAdmins = { by: 'admin', colleague: 'allowed' } as const;

const passwordOf = async ({ worker }, server) => ({
  body: {
    password: (await withAuthenticator(server, worker)).password,
    newPassword: 'gravel pit at dawn',
  },
});

export const cases: AccessCase[] = [
  ...[api.renewSession, api.logout].map((endpoint) => ({ ...ownAffair, endpoint })),
  {
    ...ownAffair,
    endpoint: api.getMfa,
    arrange: ({ worker }, server) =>
      withAuthenticator(server, worker).then(() => ({ secret: 'authenticator' })),
  },
  ...[api.listSignIns, api.endSignIn].map((endpoint) => ({
    ...ownAffair,
    endpoint,
    async arrange({ worker }) {
      const [{ id }] = (await worker.call(api.listSignIns, { query: {} })).items;
      return { params: { id }, secret: id };
    },
  })),
  ...[
    api.changePassword,
    api.setUpMfa,
    api.setUpMailMfa,
    api.renewRecoveryCodes,
    api.disableMfa,
  ].map((endpoint) => ({ ...ownSecret, endpoint, arrange: passwordOf })),
  {
    ...ownSecret,
    endpoint: api.confirmMfa,
    async arrange({ worker }, server) {
      const { password } = await join(server, worker);
      const { uri } = await worker.call(api.setUpMfa, { body: { password } });
      server.clock.set(server.clock.now());
      return { body: { code: authenticator(server, uri)() } };
    },
  },
  { ...byAdmins, endpoint: api.countUninvited, outsider: 'unaware' },
  { ...byAdmins, endpoint: api.inviteEveryone, outsider: 'unaware' },
  { ...byAdmins, endpoint: api.getMfaPolicy, outsider: 'unaware' },
  {
    ...byAdmins,
    endpoint: api.putMfaPolicy,
    arrange: async () => ({ body: { required: false } }),
    outsider: 'unaware',
  },
  ...[api.getAccountAccess, api.resendInvitation, api.resetMfa].map((endpoint) => ({
    ...byAdmins,
    endpoint,
    arrange: async ({ worker }) => ({ params: { id: worker.id } }),
    outsider: 'refused' as const,
  })),
];
