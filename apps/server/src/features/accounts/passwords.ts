import { squash } from '@club/domain/common/sheet';
import { hash, verify } from '@node-rs/argon2';
import { invalid } from '../../core/errors';

/** argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

const REPEATED = /^(.{1,2})\1+$/su;
const stem = (text: string): string => squash(text).replace(/(?<=\D)\d+$/, '');

/** Refuses a password that is common, or is the club's name or the member's address with or without a number after it. */
export async function hashNewPassword(password: string, guessable: string[]): Promise<string> {
  const { COMMON_PASSWORDS } = await import('./common-passwords');
  if (
    COMMON_PASSWORDS.has(password.toLowerCase()) ||
    REPEATED.test(password) ||
    guessable.some((text) => stem(text) === stem(password))
  ) {
    throw invalid('password', 'This password is too easy to guess. Try a few unrelated words.');
  }
  return hashPassword(password);
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password);
}
