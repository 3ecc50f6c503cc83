import { SPORTS, type Sport } from '@club/domain/courts/sports';
import { api } from '@/core/api/client';
import type { Choice } from '@/ui/choices';

/** The sports that the club has a court for. Until that is known, all of them. */
export function useSports(): Sport[] {
  const courts = api.useQuery('get', '/api/courts').data?.items;
  return SPORTS.filter((sport) => courts?.some(({ sports }) => sports.includes(sport)) ?? true);
}

/** The courts for one sport, or with none named all of them. */
export function useCourtChoices(sport?: Sport): Choice<string>[] {
  return (api.useQuery('get', '/api/courts').data?.items ?? [])
    .filter(({ sports }) => !sport || sports.includes(sport))
    .map(({ id, name }) => ({ value: id, label: name }));
}

export const lengthChoices = (lengths: number[]): Choice<number>[] =>
  lengths.map((value) => ({ value, label: `${value} min` }));
