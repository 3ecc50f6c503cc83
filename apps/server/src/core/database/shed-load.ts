import { boundedWait } from '../gate';
import type { Engine } from './engine';

/** The database is what the server runs out of first, so this is where it answers 503. */
export const sheddingLoad = (connect: Engine['connect']): Engine['connect'] => boundedWait(connect);
