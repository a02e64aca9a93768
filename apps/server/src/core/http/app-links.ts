import type { FastifyInstance } from 'fastify';

/** The addresses in mails, texts and labels. apps/client/app.config.js has the same for Android. */
export const APP_LINK_PATHS = ['/invitation', '/reset-password', '/alerts', '/equipment/*'];

/** The two files by which iOS and Android learn that this host's links may open the phone app. */
export function serveAppLinks(app: FastifyInstance): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = app.settings;
  if (APPLE_TEAM_ID) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (ANDROID_CERT_SHA256.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
