import type { CertificateStatus } from '@safety/domain';
import type { Entry } from '@safety/sync';

type Records<Fields> = readonly (Fields & { entry?: Entry })[] | undefined;

/** One person's, with the outbox laid over them. */
interface Held {
  certificates: Records<{ typeId: string | null; status: CertificateStatus }>;
  training: Records<{ courseId: string; pass: { status: CertificateStatus } | null }>;
  signOffs: Records<{ documentId: string }>;
}

/** By certificate type, course or procedure: the queued work with which they have done their part. */
export function unsentEvidence({
  certificates = [],
  training = [],
  signOffs = [],
}: Held): Map<string, Entry> {
  const unsent = new Map<string, Entry>();
  function add(targetId: string | null, entry: Entry | undefined): void {
    if (targetId && entry && !entry.failure) unsent.set(targetId, entry);
  }
  for (const { typeId, status, entry } of certificates)
    if (status !== 'expired') add(typeId, entry);
  for (const { courseId, pass, entry } of training) {
    if (pass && pass.status !== 'expired') add(courseId, entry);
  }
  for (const { documentId, entry } of signOffs) add(documentId, entry);
  return unsent;
}
