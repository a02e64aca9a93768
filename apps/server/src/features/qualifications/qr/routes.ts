import { getQr, listScans, logUncheckedScan, QR_LIFE_MS, verifyQr } from '@safety/contract';
import { capAt, SECOND, toInstant } from '@safety/domain';
import { route } from '../../../core/http/route';
import { signCode, trustedClaims } from './codes';
import { logScan, readScans } from './scan-log';
import { ifKnown, verifyCode } from './verify';

export const qrRoutes = [
  route(getQr, (context) => {
    const expiry = Math.floor((Date.parse(context.now) + QR_LIFE_MS) / SECOND);
    return Promise.resolve({
      code: signCode(context, { userId: context.caller.id, expiry }),
      expiresAt: toInstant(expiry * SECOND),
    });
  }),

  route(verifyQr, (context, { body }) => verifyCode(context, body.code, body.siteId)),

  route(logUncheckedScan, async (context, { params, body }) => {
    await logScan(context, {
      id: params.id,
      at: capAt(body.at, context.now),
      outcome: body.outcome,
      userId: await ifKnown(context, 'users', trustedClaims(context, body.code ?? '')?.userId),
      siteId: await ifKnown(context, 'sites', body.siteId),
    });
  }),

  route(listScans, (context, { query }) => readScans(context, query)),
];
