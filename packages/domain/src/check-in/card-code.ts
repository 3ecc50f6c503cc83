import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

export const WINDOW_MS = 60_000;
const OLDEST_LIVE_WINDOW = 1;
const OLDEST_OFFLINE_WINDOW = 10;
const DRIFT_WINDOWS = 1;

// Capitals and digits only: they make the smallest QR code, and need no key that differs between keyboard layouts.
const CODE = /^CP1(\d{8})([0-9A-F]{32})(\d{8})([LO])[0-9A-F]{20}$/;

export interface CardClaim {
  memberNumber: string;
  /** The id of the sign-in that holds the key, as 32 hex digits. */
  device: string;
  window: number;
  offline: boolean;
}

export function windowAt(time: number): number {
  return Math.floor(time / WINDOW_MS);
}

export function makeCode(keyHex: string, { memberNumber, device, window, offline }: CardClaim): string {
  const claim = `CP1${memberNumber}${device}${String(window).padStart(8, '0')}${offline ? 'O' : 'L'}`.toUpperCase();
  const mac = hmac(
    sha256,
    hexToBytes(keyHex),
    Uint8Array.from(claim, (character) => character.charCodeAt(0)),
  );
  return claim + bytesToHex(mac.subarray(0, 10)).toUpperCase();
}

/** What a code says about itself. It is true only if `makeCode` gives the same code from that device's key. */
export function readCode(code: string): CardClaim | undefined {
  const [, memberNumber, device, window, mark] = CODE.exec(code.toUpperCase()) ?? [];
  if (!memberNumber || !device) return undefined;
  return { memberNumber, device: device.toLowerCase(), window: Number(window), offline: mark === 'O' };
}

export function isFresh({ window, offline }: CardClaim, now: Date): boolean {
  const age = windowAt(now.getTime()) - window;
  return age >= -DRIFT_WINDOWS && age <= (offline ? OLDEST_OFFLINE_WINDOW : OLDEST_LIVE_WINDOW);
}
