import { getPlan, listTimeZones, putOrganization, putPlan, putSite } from '@safety/contract';
import { route, writeRoute } from '../../core/http/route';
import { changeOrganization } from './queries';
import { saveSite } from './sites';

export const routes = [
  route(getPlan, ({ caller }) => Promise.resolve(caller)),

  writeRoute(putPlan, (tx, { body }) => changeOrganization(tx, body)),

  writeRoute(putOrganization, (tx, { body }) => changeOrganization(tx, body)),

  route(listTimeZones, ({ caller }) => {
    const zones = new Set([caller.timeZone, ...Intl.supportedValuesOf('timeZone'), 'UTC']);
    return Promise.resolve({ items: [...zones], nextCursor: null });
  }),

  writeRoute(putSite, (tx, { params, body }) => saveSite(tx, { ...body, id: params.id })),
];
