import * as api from '@safety/contract';
import { route } from '../../core/http/route';
import { inviteAgain, readAccess, removeFactor } from './account-access';
import { replacePassword } from './credentials';
import { redeemLink, requestReset } from './links';
import {
  beginAuthenticator,
  beginMailCodes,
  confirmSetup,
  readMfa,
  renewCodes,
  turnOff,
} from './mfa';
import { readPolicy, setPolicy } from './mfa-policy';
import { endSession, extendSession, listSessions } from './sessions';
import { finishSignIn, resendCode, signIn } from './sign-in';
import { findUninvited, inviteUninvited } from './uninvited';

export const routes = [
  route(api.login, (context, { body }) => signIn(context, body)),
  route(api.verifyMfa, (context, { body }) => finishSignIn(context, body)),
  route(api.resendMfaCode, (context, { body }) => resendCode(context, body.mfaToken)),

  route(api.renewSession, extendSession),
  route(api.logout, (context) => endSession(context, context.caller.sessionId)),
  route(api.listSignIns, (context, { query }) => listSessions(context, query.cursor)),
  route(api.endSignIn, (context, { params }) => endSession(context, params.id)),

  route(api.acceptInvitation, (context, { body }) => redeemLink(context, 'invitation', body)),
  route(api.forgotPassword, (context, { body }) => requestReset(context, body.email)),
  route(api.resetPassword, (context, { body }) => redeemLink(context, 'reset', body)),
  route(api.changePassword, (context, { body }) => replacePassword(context, body)),

  route(api.getMfa, readMfa),
  route(api.setUpMfa, (context, { body }) => beginAuthenticator(context, body.password)),
  route(api.setUpMailMfa, (context, { body }) => beginMailCodes(context, body.password)),
  route(api.confirmMfa, (context, { body }) => confirmSetup(context, body.code)),
  route(api.renewRecoveryCodes, (context, { body }) => renewCodes(context, body.password)),
  route(api.disableMfa, (context, { body }) => turnOff(context, body.password)),

  route(api.getMfaPolicy, readPolicy),
  route(api.putMfaPolicy, (context, { body }) =>
    setPolicy(context, body.required).then(() => body),
  ),
  route(api.getAccountAccess, (context, { params }) => readAccess(context, params.id)),
  route(api.resendInvitation, (context, { params }) => inviteAgain(context, params.id)),
  route(api.countUninvited, async (context) => ({ count: (await findUninvited(context)).length })),
  route(api.inviteEveryone, inviteUninvited),
  route(api.resetMfa, (context, { params }) => removeFactor(context, params.id)),
];
