// Adds to app.json what differs from one operator to the next. docs/phone-builds.md lists the settings.
import { env } from 'node:process';
import { URL } from 'node:url';

/** iOS reads the same list from the server, in apps/server/src/core/http/app-links.ts. */
const LINKS = [
  { path: '/invitation' },
  { path: '/reset-password' },
  { path: '/alerts' },
  { pathPrefix: '/equipment/' },
];

/** Both systems verify a link only over HTTPS on the usual port. */
function linkedHost() {
  if (!env.EXPO_PUBLIC_SERVER_URL) return undefined;
  const { protocol, hostname, port } = new URL(env.EXPO_PUBLIC_SERVER_URL);
  return protocol === 'https:' && !port ? hostname : undefined;
}

export default function configure({ config }) {
  const host = linkedHost();
  return {
    ...config,
    name: env.APP_NAME || config.name,
    ios: {
      ...config.ios,
      bundleIdentifier: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      associatedDomains: host && [`applinks:${host}`],
    },
    android: {
      ...config.android,
      package: env.APP_ID,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      intentFilters: host && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINKS.map((link) => ({ scheme: 'https', host, ...link })),
        },
      ],
    },
    extra: { ...config.extra, eas: { projectId: env.EAS_PROJECT_ID } },
  };
}
