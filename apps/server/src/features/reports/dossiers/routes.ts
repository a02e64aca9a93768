import type { Route } from '../../../core/http/route';

export const dossierRoutes: Route[] = [];
