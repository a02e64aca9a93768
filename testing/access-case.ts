import type { Endpoint } from '@safety/contract';
import type { TestOrg, TestServer } from './test-server';

/** `refused` is a 4xx. `unaware` may succeed, but learns nothing of the case's `secret`. */
type Expectation = 'refused' | 'unaware' | 'allowed';

/**
 * How access.test.ts tries one endpoint. Each feature lists its cases in `<name>.access.ts`. Stranger,
 * role and plan need no entry: the test takes what to expect of them from the contract.
 */
export interface AccessCase {
  endpoint: Endpoint;
  /** Who may make the call. */
  by: 'worker' | 'supervisor' | 'admin';
  /** Makes what the call needs, and gives its input and a text that only those entitled may see. */
  arrange?(
    org: TestOrg,
    server: TestServer,
  ): Promise<{ params?: object; query?: object; body?: unknown; secret?: string }>;
  /** Someone else of the same role in the same organization, on no team. */
  colleague: Expectation;
  /** Another organization's admin. Whatever they get, this organization's rows must not change. */
  outsider: Exclude<Expectation, 'allowed'>;
}
