import { SPORTS, type Sport } from '@club/domain/courts/sports';
import { api } from '@/core/api/client';

/** The sports that the club has a court for. Until that is known, all of them. */
export function useSports(): Sport[] {
  const courts = api.useQuery('get', '/api/courts').data?.items;
  return SPORTS.filter((sport) => courts?.some(({ sports }) => sports.includes(sport)) ?? true);
}
