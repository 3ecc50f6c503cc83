import { squash } from '@club/domain/common/sheet';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { api, type Schemas } from '@/core/api/client';
import { clubUrl } from '@/platform/host';
import type { QueryState } from '@/ui/states';

export type Video = Schemas['Video'];

export function useVideos(): QueryState<{ items: Video[] }> {
  return api.useQuery('get', '/api/videos', {}, { staleTime: MINUTE_MS });
}

export const addressOf = (url: string): string => (url.startsWith('/') ? clubUrl + url : url);

/** Every word must be somewhere in the video's details. "Push ups" finds "Push-up". */
export function matches({ title, exercise, category, equipment }: Video, search: string): boolean {
  const details = [title, exercise ?? '', category, ...equipment].map(squash).join(' ');
  return search.split(' ').every((word) => details.includes(squash(word).replace(/(..)e?s$/, '$1')));
}
