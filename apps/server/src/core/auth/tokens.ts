import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Club } from '../club/club';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored only as this. They are random enough that a fast hash suffices. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Proof that this club made `text` for `purpose`. */
export function sign(club: Club, purpose: string, text: string): string {
  return createHmac('sha256', club.secret).update(`${purpose}\n${text}`).digest('base64url');
}

export function isSigned(club: Club, purpose: string, text: string, signature: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(sign(club, purpose, text))), Buffer.from(hashToken(signature)));
}
