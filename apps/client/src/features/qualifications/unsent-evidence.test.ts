import { expect, test } from 'vitest';
import { unsentEvidence } from './unsent-evidence';

test('work that is refused, unfinished or out of date mends nothing', () => {
  const entry = {};
  const refused = { failure: { status: 422 } };
  const mended = unsentEvidence({
    certificates: [
      { typeId: 'entered', status: 'valid', entry },
      { typeId: 'synced', status: 'valid' },
      { typeId: 'old', status: 'expired', entry },
      { typeId: 'refused', status: 'valid', entry: refused },
    ],
    training: [
      { courseId: 'passed', pass: { status: 'valid' }, entry },
      { courseId: 'begun', pass: null, entry },
      { courseId: 'retaking', pass: { status: 'expired' }, entry },
    ],
    signOffs: [
      { documentId: 'signed', entry },
      { documentId: 'turned down', entry: refused },
    ],
  });
  expect([...mended.keys()]).toEqual(['entered', 'passed', 'signed']);
});
