import { formatDate } from '../format/time';
import type { RequestInput } from './schemas';

export function describeRequest({
  kind,
  effectiveOn,
  until,
}: Pick<RequestInput, 'kind' | 'effectiveOn' | 'until'>): string {
  if (kind === 'cancel') return `Cancel, with ${formatDate(effectiveOn)} as the last day`;
  return `Freeze from ${formatDate(effectiveOn)}${until ? `, back on ${formatDate(until)}` : ''}`;
}
