import type { Call } from '../context';
import { forbidden } from '../errors';

/** The member whom a request is for: the caller, or anyone if the caller is staff. */
export function actingFor({ actor }: Call, memberId: string = actor.id): string {
  if (memberId !== actor.id && actor.role !== 'staff') throw forbidden();
  return memberId;
}

/** Only staff may set a limit aside, and they say why. */
export function checkOverride({ actor }: Call, overrideReason: string | undefined): void {
  if (overrideReason && actor.role !== 'staff') throw forbidden('Only staff can override a limit.');
}
