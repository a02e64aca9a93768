export { usePlan, useSites } from './data';
export { Paid } from './paid';
