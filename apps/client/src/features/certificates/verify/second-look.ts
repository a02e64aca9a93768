import { sameCertificate } from '@safety/domain';
import { useState } from 'react';
import type { ShownCertificate } from '../data';

/**
 * A pull may bring a new expiry while the verifier is looking at the photo. This then answers a
 * function to call once they know.
 */
export function useSecondLook(shown: ShownCertificate | undefined): (() => void) | undefined {
  const [seen, setSeen] = useState(shown);
  if (seen?.id !== shown?.id) setSeen(shown);
  const hasChanged = seen && shown && !shown.verifiedAt && !sameCertificate(seen, shown);
  return hasChanged ? () => setSeen(shown) : undefined;
}
