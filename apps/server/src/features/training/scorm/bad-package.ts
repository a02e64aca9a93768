import { phrase, type Sentence, type Values } from '@safety/language';
import { Refusal } from '../../../core/http/refusals';

/** Why a file cannot be played as a course, in words for whoever uploaded it. */
export class BadPackage extends Refusal {
  constructor(reason: Sentence, values?: Values) {
    const words = phrase(reason, values);
    super(422, 'bad_package', words, { packageKey: words });
  }
}

/** A name from the package, short enough for a message. */
export function naming(name: string): Values {
  return { name: name.slice(0, 100) };
}
