import { hash, verify } from '@node-rs/argon2';
import { invalid, overloaded } from '../../core/errors';

/** argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Refuses a password that is common, or is the club's name or the member's address. */
export async function hashNewPassword(password: string, guessable: string[]): Promise<string> {
  const { COMMON_PASSWORDS } = await import('./common-passwords');
  const squash = (text: string): string => text.toLowerCase().replaceAll(' ', '');
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || guessable.some((text) => squash(text) === squash(password))) {
    throw invalid('password', 'This password is too easy to guess. Try a few unrelated words.');
  }
  return hashPassword(password);
}

const MOST_WAITING_CHECKS = 200;
let checking = 0;

/** Each check takes a thread for some 20 ms, so a flood of sign-ins is refused and not queued. */
export async function isPassword(passwordHash: string, password: string): Promise<boolean> {
  if (checking >= MOST_WAITING_CHECKS) throw overloaded();
  checking++;
  return verify(passwordHash, password).finally(() => checking--);
}
