import { v4 } from 'uuid';
import { getRandomValues } from '@/platform/random';

/** The app chooses a booking's id, so that sending it again is safe. Browsers offer `randomUUID` only over HTTPS. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
