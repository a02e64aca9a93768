export { usePlan, useSites } from './data';
export { Paid } from './paid';
export { useAddSite } from './site-dialog';
export { useSiteOptions } from './site-options';
export { Subscription } from './subscription';
