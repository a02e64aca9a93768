import type { Problem } from '@safety/domain';
import type { Values } from '@safety/language';
import { use, useCallback } from 'react';
import { formatCount } from '../format';
import { translator } from './current';
import { LanguageContext } from './provider';

type Strings = Record<string, string>;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** `count` chooses between a key's `_one` and `_other`, and is written in the local way. */
export type Translate<S extends Strings> = (key: Singular<keyof S>, values?: Values) => string;

function useNamespace(ns: string): (key: string, values?: Values) => string {
  const lng = use(LanguageContext);
  return useCallback(
    (key, values) => {
      const count = values?.count;
      if (typeof count !== 'number') return translator.t(key, { lng, ns, replace: values });
      const replace = { ...values, count: formatCount(count) };
      return translator.t(key, { lng, ns, count, replace });
    },
    [lng, ns],
  );
}

/** Registers a feature's English, and returns the hook that gives it in the reader's language. */
export function defineStrings<S extends Strings>(
  namespace: string,
  english: S,
): () => Translate<S> {
  translator.addResourceBundle('en', namespace, english);
  return function useStrings() {
    return useNamespace(namespace) as Translate<S>;
  };
}

/** Translates the sentences of the shared rules. */
export function useProblemText(): (problem: Problem) => string {
  const t = useNamespace('rules');
  return useCallback(({ message, values }) => t(message, values), [t]);
}
