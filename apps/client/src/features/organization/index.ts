export { usePlan, useSites } from './data';
export { Paid } from './paid';
export { useSiteOptions } from './site-options';
export { Subscription } from './subscription';
