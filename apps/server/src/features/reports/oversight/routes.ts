import {
  getActionOverview,
  getExpiryOverview,
  getHistoryEntry,
  getReadinessOverview,
  listHistory,
} from '@safety/contract';
import { route } from '../../../core/http/route';
import { historyPage, readEntry } from './history';
import { actionOverview, expiryOverview, readinessOverview } from './overview';

export const oversightRoutes = [
  route(listHistory, (context, { query }) => historyPage(context, query)),
  route(getHistoryEntry, (context, { params }) => readEntry(context, Number(params.id))),
  route(getReadinessOverview, readinessOverview),
  route(getExpiryOverview, expiryOverview),
  route(getActionOverview, actionOverview),
];
