import { randomUUID } from 'node:crypto';
import { startProvider } from './provider';

const refused = (status, code) => [status, { errors: [{ code, message: 'Refused.' }] }];
export const pushError = (error) => ({ status: 'error', message: 'Not sent.', details: { error } });

/**
 * Expo's push service, as docs.expo.dev/push-notifications/sending-notifications describes it.
 * A token with "gone" in it is not registered, and one with "foreign" is of another project.
 */
export async function startExpo() {
  const taken = [];
  const receipts = {};

  function send(messages) {
    if (messages.length > 100) return refused(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(messages.map(({ to }) => to.includes('foreign'))).size > 1) {
      return refused(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    }
    const data = messages.map((message) => {
      if (message.to.includes('gone')) return pushError('DeviceNotRegistered');
      taken.push({ ...message, id: randomUUID() });
      return { status: 'ok', id: taken.at(-1).id };
    });
    return [200, { data }];
  }

  const provider = await startProvider(({ route, headers, body }, key) => {
    if (headers.authorization !== `Bearer ${key}`) return refused(401, 'UNAUTHORIZED');
    if (route === 'POST /--/api/v2/push/send') return send(body);
    if (route !== 'POST /--/api/v2/push/getReceipts') return [404, 'Not Found'];
    if (body.ids.length > 1000) return refused(400, 'PUSH_TOO_MANY_RECEIPTS');
    return [200, { data: Object.fromEntries(body.ids.map((id) => [id, receipts[id]])) }];
  });
  // The SDK reads EXPO_BASE_URL as it is imported. With it, not even a fault of ours reaches Expo.
  const settings = {
    EXPO_ACCESS_TOKEN: provider.key,
    EXPO_PUSH_URL: provider.url,
    EXPO_BASE_URL: provider.url,
  };
  return { ...provider, settings, taken, receipts };
}
