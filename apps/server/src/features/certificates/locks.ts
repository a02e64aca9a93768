// Which certificate has a type, and which supersedes which, is worked out from other rows. These
// locks keep those rows still meanwhile.
import type { OrgContext } from '../../core/context';
import { lockOrRefuse, shareLock, takeLock } from '../../core/database/locks';

const ALL = 'certificates';

/** For a change to many people's certificates. */
export const lockAllCertificates = (context: OrgContext): Promise<void> => takeLock(context, ALL);

export async function lockCertificate(context: OrgContext, id: string): Promise<void> {
  await lockOrRefuse(
    context,
    () => shareLock(context, ALL),
    'Many certificates are being updated. Try again shortly.',
  );
  await takeLock(context, id);
}

/** After `lockCertificate`, and before the write. */
export const lockHolder = (context: OrgContext, userId: string): Promise<void> =>
  takeLock(context, ALL + userId);
