import type { Route } from '../../../core/http/route';

export const exportRoutes: Route[] = [];
