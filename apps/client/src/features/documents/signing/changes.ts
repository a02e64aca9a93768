import type { Document } from '@safety/contract';

const SHORT = 140;

/**
 * The start of what has changed since the revision that a person signed. Someone who has signed
 * none gets the latest note.
 */
export function changesSince(
  { revision: current, revisions }: Document,
  signedRevision: number | null | undefined,
): { changes: string; isCut: boolean } {
  const known = signedRevision ?? Math.max(1, current - 1);
  const notes = revisions.filter(({ revision, note }) => revision > known && note !== '');
  const letters = Array.from(notes.map(({ note }) => note.replace(/\s+/g, ' ')).join(' · '));
  const isCut = letters.length > SHORT;
  return { changes: letters.slice(0, SHORT).join('') + (isCut ? '…' : ''), isCut };
}
