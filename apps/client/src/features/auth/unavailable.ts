import { ApiError, NoConnection } from '@safety/contract';
import { useStrings } from './strings';

/** A form's `explain`, for a step of signing in that the server did not get to judge. */
export function useUnavailableText(): (error: unknown) => string | undefined {
  const t = useStrings();
  return (error) =>
    error instanceof NoConnection || (error instanceof ApiError && error.isTemporary)
      ? t('unavailable')
      : undefined;
}
