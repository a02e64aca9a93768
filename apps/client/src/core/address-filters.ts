import { check } from '@safety/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';
import { useProblemText, type InputBinding } from '../ui';

export interface AddressFilters<Filters> {
  /** Undefined while one of them is wrong. */
  value?: Filters;
  /** Those that are set, right or wrong. */
  typed: Record<string, string | undefined>;
  /** The props that tie an input of the kit to one filter. */
  input: (name: keyof Filters & string) => InputBinding<string | null>;
  /** How many are set. */
  active: number;
  clear: () => void;
}

/** A list's filters, kept in the address so that a reload, Back or a link shows the same records. */
export function useAddressFilters<Filters>(
  schema: z.ZodObject & z.ZodType<Filters>,
): AddressFilters<Filters> {
  const problemText = useProblemText();
  const params = useLocalSearchParams<Record<string, string>>();
  const given = Object.keys(schema.shape).filter((name) => params[name]);
  const typed = Object.fromEntries(given.map((name) => [name, params[name]]));
  const { value, problems } = check<z.ZodType<Filters>>(schema, typed);
  return {
    value,
    typed,
    active: given.length,
    input: (name) => ({
      value: typed[name] ?? null,
      onChange: (chosen) => router.setParams({ [name]: chosen || undefined }),
      error: problems?.[name] && problemText(problems[name]),
    }),
    clear: () => router.setParams(Object.fromEntries(given.map((name) => [name, undefined]))),
  };
}
