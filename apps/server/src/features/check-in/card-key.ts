import { timingSafeEqual } from 'node:crypto';
import { type CardClaim, makeCode, readCode } from '@club/domain/check-in/card-code';
import { sign } from '../../core/auth/tokens';
import type { Club } from '../../core/club/club';

/** A device's key follows from the club's secret, so nothing is stored, and it opens only that member's card. */
export function cardKey(club: Club, memberNumber: string, device: string): string {
  return Buffer.from(sign(club, 'card', `${memberNumber} ${device}`), 'base64url').toString('hex');
}

export function deviceOf(sessionId: string): string {
  return sessionId.replaceAll('-', '');
}

/** The claim of a code that this club's key really made. */
export function verifiedClaim(club: Club, code: string): CardClaim | undefined {
  const claim = readCode(code);
  if (!claim) return undefined;
  const genuine = makeCode(cardKey(club, claim.memberNumber, claim.device), claim);
  return timingSafeEqual(Buffer.from(genuine), Buffer.from(code.toUpperCase())) ? claim : undefined;
}
