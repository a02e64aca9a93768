import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalid } from '../../core/http/refusals';

const COMMON = new Set(dictionary['passwords-common']);

/** Checked in place of a missing password, so that the time taken does not tell who has one. */
const decoy = hash(randomUUID());

// Keyboards differ in how they compose an accented letter.
const normalize = (password: string): string => password.normalize('NFKC');

function isCommon(password: string): boolean {
  const lower = password.toLowerCase();
  const repeated = /^(.+?)\1+$/.exec(lower)?.[1] ?? lower;
  return COMMON.has(lower) || COMMON.has(repeated) || repeated.length < 4;
}

export async function hashNewPassword(password: string, field = 'password'): Promise<string> {
  if (isCommon(normalize(password))) {
    throw invalid({ [field]: 'This password is too common. Choose another.' });
  }
  return hash(normalize(password));
}

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await decoy), normalize(password));
}
