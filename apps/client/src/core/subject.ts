import { HOUR_MS } from '@club/domain/time/plain-date';
import { create } from 'zustand';
import { api, KEPT_OFFLINE, type Schemas } from '@/core/api/client';
import { useSignedIn } from './signed-in';

type Person = Pick<
  Schemas['Member'],
  'id' | 'firstName' | 'lastName' | 'memberNumber' | 'status' | 'membershipType'
> & { frozenUntil?: string | null };

const useChoice = create<{ id?: string | undefined }>(() => ({}));

export const actFor = (id: string | undefined): void => useChoice.setState({ id });

export function useHousehold(): Schemas['HouseholdMember'][] {
  return api.useQuery('get', '/api/household', {}, { ...KEPT_OFFLINE, staleTime: HOUR_MS }).data?.items ?? [];
}

export function useDependants(): Person[] {
  const { me } = useSignedIn();
  const people = useHousehold();
  return people.some(({ id, dependant }) => id === me.id && !dependant)
    ? people.filter(({ dependant }) => dependant)
    : [];
}

/** Whose card and bookings the app shows: a dependant's, or the member's own. `memberId` is what the API needs for that. */
export function useSubject(): { subject: Person; memberId: string | undefined } {
  const { me } = useSignedIn();
  const chosen = useChoice(({ id }) => id);
  const dependant = useDependants().find(({ id }) => id === chosen);
  return { subject: dependant ?? me, memberId: dependant?.id };
}

/** Options for a route of the API that takes an `{id}` and can be asked for a dependant. */
export function withIdFor(
  id: string,
  memberId: string | undefined,
): { params: { path: { id: string }; query: { memberId: string | undefined } } } {
  return { params: { path: { id }, query: { memberId } } };
}
