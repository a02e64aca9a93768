export { usePlan, useSites } from './data';
export { Paid } from './paid';
export { Subscription } from './subscription';
