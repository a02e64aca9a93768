import { closeFirstSteps, getFirstSteps } from '@safety/contract';
import { route } from '../../core/http/route';
import { endFirstSteps } from '../organization';
import { readFirstSteps } from './queries';

export const routes = [
  route(getFirstSteps, async (context) => ({ steps: await readFirstSteps(context) })),
  route(closeFirstSteps, endFirstSteps),
];
