import { ApiError, NoConnection } from '@safety/contract';
import { FILE_LOST, NotSaved, type Failure } from '@safety/sync';
import { useStrings } from '../strings';

/** Puts the server's refusal into words, with what it said of each field. */
export function useFailureText(): (failure: Failure) => string {
  const t = useStrings();
  return ({ code, message, fields = {} }) =>
    code === FILE_LOST
      ? t('fileLost')
      : [...new Set([message, ...Object.values(fields)])].join(' ');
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
