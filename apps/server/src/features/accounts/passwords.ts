import { hash } from '@node-rs/argon2';
import { invalid } from '../../core/errors';

let commonPasswords: Promise<Set<string>> | undefined;

/** argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Refuses a password that is common, or is the club's name or the member's address. */
export async function hashNewPassword(password: string, guessable: string[]): Promise<string> {
  commonPasswords ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  );
  const squash = (text: string): string => text.toLowerCase().replaceAll(' ', '');
  if (
    (await commonPasswords).has(password.toLowerCase()) ||
    guessable.some((text) => squash(text) === squash(password))
  ) {
    throw invalid('password', 'This password is too easy to guess. Try a few unrelated words.');
  }
  return hashPassword(password);
}
