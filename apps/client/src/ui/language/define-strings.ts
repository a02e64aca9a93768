import { formatNumber, type Problem } from '@safety/domain';
import type { Values } from '@safety/language';
import { use, useCallback } from 'react';
import { formatCount } from '../format';
import { decimalMark, translator } from './current';
import { LanguageContext } from './provider';

type Strings = Record<string, string>;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** `count` chooses between a key's `_one` and `_other`. Every number is written in the local way. */
export type Translate<S extends Strings> = (key: Singular<keyof S>, values?: Values) => string;

function useNamespace(
  ns: string,
  writeNumber: (value: number) => string,
): (key: string, values?: Values) => string {
  const lng = use(LanguageContext);
  return useCallback(
    (key, values = {}) => {
      const replace = { ...values };
      for (const [name, value] of Object.entries(values)) {
        if (typeof value === 'number') replace[name] = writeNumber(value);
      }
      const count = typeof values.count === 'number' ? values.count : undefined;
      return translator.t(key, { lng, ns, count, replace });
    },
    [lng, ns, writeNumber],
  );
}

/** Registers a feature's English, and returns the hook that gives it in the reader's language. */
export function defineStrings<S extends Strings>(
  namespace: string,
  english: S,
): () => Translate<S> {
  translator.addResourceBundle('en', namespace, english);
  return function useStrings() {
    return useNamespace(namespace, formatCount) as Translate<S>;
  };
}

// A field takes no thousands mark, so a limit that showed one could not be typed back.
const asTyped = (value: number): string => formatNumber(value, decimalMark());

/** Translates the sentences of the shared rules. */
export function useProblemText(): (problem: Problem) => string {
  const t = useNamespace('rules', asTyped);
  return useCallback(({ message, values }) => t(message, values), [t]);
}
