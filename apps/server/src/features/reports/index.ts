import type { Feature } from '../../core/feature';
import { dossierRoutes } from './dossiers/routes';
import { exportRoutes } from './exports/routes';
import { oversightRoutes } from './oversight/routes';

export const reports: Feature = {
  routes: [...exportRoutes, ...dossierRoutes, ...oversightRoutes],
  erase: { auditPacks: 'kept' },
};
