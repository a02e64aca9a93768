import { ApiError } from '@safety/contract';

/** Why a file cannot be played as a course, in words for whoever uploaded it. */
export class BadPackage extends ApiError {
  constructor(reason: string) {
    super(422, 'bad_package', reason, { packageKey: reason });
  }
}

/** A name from the package, short enough for a message. */
export function quoted(name: string): string {
  return `“${name.slice(0, 100)}”`;
}
