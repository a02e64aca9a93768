import { getPlan, listTimeZones, putOrganization, putPlan, putSite } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { route } from '../../core/http/route';
import { changeOrganization } from './queries';
import { saveSite } from './sites';

export const routes = [
  route(getPlan, ({ caller }) => Promise.resolve(caller)),

  route(putPlan, (context, { body }) =>
    inTransaction(context, (tx) => changeOrganization(tx, body)),
  ),

  route(putOrganization, (context, { body }) =>
    inTransaction(context, (tx) => changeOrganization(tx, body)),
  ),

  route(listTimeZones, ({ caller }) => {
    const zones = new Set([caller.timeZone, ...Intl.supportedValuesOf('timeZone'), 'UTC']);
    return Promise.resolve({ items: [...zones], nextCursor: null });
  }),

  route(putSite, (context, { params, body }) =>
    inTransaction(context, (tx) => saveSite(tx, { ...body, id: params.id })),
  ),
];
