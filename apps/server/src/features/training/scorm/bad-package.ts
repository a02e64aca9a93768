import type { Sentence } from '@safety/language';
import { Refusal } from '../../../core/http/refusals';

/** Why a file cannot be played as a course, in words for whoever uploaded it. */
export class BadPackage extends Refusal {
  constructor(reason: string) {
    super(422, 'bad_package', reason as Sentence, { packageKey: reason as Sentence });
  }
}

/** A name from the package, short enough for a message. */
export function quoted(name: string): string {
  return `“${name.slice(0, 100)}”`;
}
