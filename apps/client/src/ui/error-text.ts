import { ApiError, NoConnection } from '@safety/contract';
import { NotSaved, type Failure } from '@safety/sync';
import { useProblemText } from './i18n';
import { useStrings } from './strings';

/** Puts the server's refusal into words, with what it said of each field. */
export function useFailureText(): (failure: Failure) => string {
  const problemText = useProblemText();
  return ({ message, fields = {} }) =>
    [...new Set([message, ...Object.values(fields)])]
      .map((sentence) => problemText({ message: sentence }))
      .join(' ');
}

/** Puts anything that was thrown into words that say what to do. */
export function useErrorText(): (error: unknown) => string {
  const t = useStrings();
  const failureText = useFailureText();
  return (error) => {
    if (error instanceof ApiError) return failureText(error);
    if (error instanceof NoConnection) return t('noConnection');
    return t(error instanceof NotSaved ? 'notSaved' : 'unexpected');
  };
}
