import { squash } from '../common/sheet';
import type { Named } from '../format/names';
import { MEMBER_STATUSES, type MemberStatus } from '../members/roles';

const STATUS_WORDS: Record<MemberStatus, string[]> = {
  active: ['active', 'currentlyactive', 'current'],
  frozen: ['frozen', 'freeze', 'paused', 'onhold', 'hold'],
  expired: ['expired', 'lapsed', 'cancelled', 'canceled', 'terminated', 'nomembership', 'inactive', 'former'],
  suspended: ['suspended'],
};

export function statusOf(word: string): MemberStatus | null {
  return MEMBER_STATUSES.find((status) => STATUS_WORDS[status].includes(squash(word))) ?? null;
}

/** Without a spreadsheet's text markers or line breaks. A word that means "nothing" is nothing. */
export function cleanCell(cell: string): string {
  const text = cell
    .replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1')
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
  return /^(#?n\/a|-+|—|\\N|NULL)$/.test(text) || text === 'N/A' ? '' : text;
}

/** A spreadsheet may have written an id as "1,207" or "42.0". */
export function cleanId(text: string): string {
  const whole = text.replace(/^(\d+)[.,]00?$/, '$1');
  return /^\d{1,3}([,. '’]\d{3})+$/.test(whole) ? whole.replace(/\D/g, '') : whole;
}

/** "Van der Meer, Anders" or "Anders Van der Meer". */
export function splitName(name: string): Named {
  const [before = '', after] = name.split(/\s*,\s*(.*)/);
  if (after) return { firstName: after, lastName: before };
  const [firstName = '', ...rest] = before.split(' ');
  return { firstName, lastName: rest.join(' ') };
}
