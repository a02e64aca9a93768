import type { Route } from '../../../core/http/route';

export const oversightRoutes: Route[] = [];
