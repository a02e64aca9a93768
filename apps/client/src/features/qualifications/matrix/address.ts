import { matrixFilterSchema, type MatrixFilter } from '@safety/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { hrefOf } from '../../../core/href';

const FIELDS = Object.entries(matrixFilterSchema.shape);

/** The matrix, with this filter set. */
export function matrixHref(filter: {
  [Name in keyof MatrixFilter]: MatrixFilter[Name] | null;
}): string {
  return hrefOf('/matrix', filter);
}

/** The filter in the address. A part that makes no sense is left out, and shows as not set. */
export function useFilter(): MatrixFilter {
  const params = useLocalSearchParams();
  const given = FIELDS.filter(([name]) => params[name]);
  return Object.fromEntries(given.map(([name, rule]) => [name, rule.safeParse(params[name]).data]));
}

export const setFilter = (change: MatrixFilter): void => router.setParams(change);

export function clearFilter(): void {
  setFilter(Object.fromEntries(FIELDS.map(([name]) => [name, undefined])));
}
