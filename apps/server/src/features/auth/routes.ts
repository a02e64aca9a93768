import { acceptInvitation, login, logout, renewSession } from '@safety/contract';
import { route } from '../../core/http/route';
import { redeemInvitation } from './invitations';
import { endSession, extendSession } from './sessions';
import { signIn } from './sign-in';

export const routes = [
  route(acceptInvitation, (context, { body }) =>
    redeemInvitation(context, body.token, body.password),
  ),

  route(login, (context, { body }) => signIn(context, body.email, body.password)),

  route(renewSession, extendSession),

  route(logout, async (context) => {
    await endSession(context);
    return { ok: true } as const;
  }),
];
