import type { Call } from '../context';
import { forbidden } from '../errors';

export const isOwnFamily = ({ actor }: Call, memberId: string): boolean =>
  memberId === actor.id || actor.dependantIds.includes(memberId);

/** The member whom a request is for: the caller, a dependant of theirs, or anyone if the caller is staff. */
export function actingFor(call: Call, memberId: string = call.actor.id): string {
  if (!isOwnFamily(call, memberId) && call.actor.role !== 'staff') throw forbidden();
  return memberId;
}

/** Only staff may set a limit aside, and they say why. */
export function checkOverride({ actor }: Call, overrideReason: string | undefined): void {
  if (overrideReason && actor.role !== 'staff') throw forbidden('Only staff can override a limit.');
}
