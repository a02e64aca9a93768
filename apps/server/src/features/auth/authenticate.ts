import type { Instant } from '@safety/domain';
import type { Caller } from '../../core/context';
import { gathered } from '../../core/database/gathered';
import { prepared } from '../../core/database/sql';
import type { Authenticate } from '../../core/http/admission';

// As a subquery, the list's length stays unknown to the planner, which then keeps one plan for all.
const findCallers = prepared<[sessionIds: string[], now: Instant], Caller>(
  'find-callers',
  `select u.id, u.org_id as "orgId", u.role, u.site_id as "siteId", s.id as "sessionId",
          o.plan, o.plan_active as "planActive", o.time_zone as "timeZone",
          exists (select from mfa_policies p where p.org_id = u.org_id) and not exists (
            select from mfa_factors f where f.org_id = u.org_id and f.user_id = u.id
          ) as "owesMfa"
   from unnest((select $1::uuid[])) asked (id)
   join sessions s using (id)
   join users u on u.id = s.user_id
   join organizations o on o.id = u.org_id
   where s.expires_at > $2 and u.active`,
);

const readTogether = gathered(({ pool, clock }, ids: string[]) => findCallers(pool, ids, clock()));

/** Reads the session on every request, so that a sign-out or a change of role holds at once. */
export const authenticate: Authenticate = async (services, token) => {
  const { sid, sub } = services.tokens.verify('session', token) ?? {};
  if (!sid) return null;
  const callers = await readTogether(services, sid);
  return callers.find(({ sessionId, id }) => sessionId === sid && id === sub) ?? null;
};
