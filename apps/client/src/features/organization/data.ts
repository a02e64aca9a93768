import { sitesFeed, type Site } from '@safety/contract';
import type { Plan } from '@safety/domain';
import { feedCollection } from '@safety/sync';
import { useRow } from '../../core';
import { knownPlan } from '../../core/known-plan';
import { useNamedRows, type NamedRows } from '../../core/named-rows';

export const sites = feedCollection(sitesFeed);

/** Every site, closed ones too. */
export const useSites = (): NamedRows<Site> | undefined => useNamedRows(sites);

/** The last known plan. Undefined while it is read; null if the device has yet to hear of one. */
export const usePlan = (): Plan | null | undefined => useRow(knownPlan, 'plan');
