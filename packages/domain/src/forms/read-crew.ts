import { refuse, type FormValue, type Reading, type Signer } from './field';
import { MAX_ROWS, readDate, readText, uuidIn } from './readers';
import { isRecord } from './values';

const MAX_SIGNER_NAME = 200;
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** The same for two lines that mean one person. A guest is known only by name. */
export function signerIdentity({ userId, name }: Pick<Signer, 'userId' | 'name'>): string {
  return userId ?? `guest ${name.normalize().trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

function instantIn(given: unknown): string | null {
  if (typeof given !== 'string') return null;
  return readDate(INSTANT.exec(given)?.[1] ?? '').problem ? null : new Date(given).toJSON();
}

/** Undefined if a part is there but cannot be read. */
function readSigner(given: unknown): Signer | undefined {
  if (!isRecord(given) || typeof given.name !== 'string') return undefined;
  const signer: Signer = {
    userId: uuidIn(given.userId),
    name: given.name.trim(),
    signature: uuidIn(given.signature),
    collectedBy: uuidIn(given.collectedBy),
    signedAt: instantIn(given.signedAt),
  };
  const whole = Object.entries(signer).every(
    ([part, read]) => read || (given[part] ?? null) === null,
  );
  return whole && !readText(signer.name, MAX_SIGNER_NAME).problem ? signer : undefined;
}

export function readCrew(answer: FormValue): Reading {
  if (!Array.isArray(answer)) return refuse('Give a list of signers.');
  if (answer.length > MAX_ROWS) return refuse('The limit is {{max}} signers.', { max: MAX_ROWS });
  const value = answer.map(readSigner).filter((signer) => signer !== undefined);
  if (value.length < answer.length) {
    return refuse('Give each signer a name, a user id or null, an image key and a time.');
  }
  if (new Set(value.map(signerIdentity)).size < value.length) {
    return refuse('List each person only once.');
  }
  const unsigned = value.find(({ signature }) => !signature);
  if (unsigned) {
    const message = '{{name}} has not signed. Collect the signature or remove the name.';
    return { value, problem: { message, values: { name: unsigned.name } } };
  }
  return new Set(value.map(({ signature }) => signature)).size < value.length
    ? refuse('Each person needs a signature of their own.')
    : { value };
}
