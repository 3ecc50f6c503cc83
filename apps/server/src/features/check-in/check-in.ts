import { type CardClaim, isFresh } from '@club/domain/check-in/card-code';
import { decideScan } from '@club/domain/check-in/rules';
import type { ScanInput, scanView } from '@club/domain/check-in/schemas';
import { line } from '@club/domain/common/schemas';
import { toMemberNumber } from '@club/domain/members/member-number';
import { type Insertable, sql } from 'kysely';
import type { z } from 'zod';
import { dependantIdsOn } from '../../core/auth/family';
import { photoUrl } from '../../core/auth/media-url';
import type { Club } from '../../core/club/club';
import { today } from '../../core/club/current-club';
import type { Tx } from '../../core/context';
import { batchedWrite } from '../../core/database/batched-write';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { waiverMissing } from '../documents/public';
import { deviceOf, verifiedClaim } from './card-key';

type Scan = z.infer<typeof scanView>;

interface Lookup {
  claim?: CardClaim | undefined;
  memberNumber?: string | undefined;
  keyTag?: string | undefined;
}

// A camera may read an old key tag, but never a bare member number, which anyone could print as a QR code.
function lookupOf(club: Club, { code, memberNumber = '' }: ScanInput): Lookup {
  if (code === undefined) return { memberNumber: toMemberNumber(memberNumber), keyTag: memberNumber.toUpperCase() };
  const claim = verifiedClaim(club, code);
  return claim ? { claim, memberNumber: claim.memberNumber } : { keyTag: line(64).safeParse(code).data?.toUpperCase() };
}

async function lockVisitors(tx: Tx, lookups: Lookup[]): Promise<string[]> {
  const numbers = lookups.flatMap(({ memberNumber }) => memberNumber ?? []);
  const tags = lookups.flatMap(({ keyTag }) => keyTag ?? []);
  const rows = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb('memberNumber', '=', anyOf(numbers)).or('keyTag', '=', anyOf(tags)))
    .execute();
  const ids = rows.map(({ id }) => id);
  await lockRows(tx, 'members', ids);
  return ids;
}

/** `device memberId` for each card that these sign-ins may show now: their own, and their dependants'. */
async function cardsOnDevices(tx: Tx, lookups: Lookup[]): Promise<Set<string>> {
  const devices = lookups.flatMap(({ claim }) => claim?.device ?? []);
  if (devices.length === 0) return new Set();
  const rows = await tx.db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['sessions.id', 'memberId', dependantIdsOn(today(tx)).as('dependantIds')])
    .where('sessions.id', '=', anyOf(devices))
    .where('expiresAt', '>', tx.now)
    .execute();
  return new Set(
    rows.flatMap(({ id, memberId, dependantIds }) =>
      [memberId, ...(dependantIds ?? [])].map((holder) => `${deviceOf(id)} ${holder}`),
    ),
  );
}

/** Queued when members who are in a challenge have come in. */
export const visitJob = defineJob<{ memberIds: string[] }>('check-in.visit');

/** Every scan is stored, denied ones too, before it is answered. */
export const checkIn = batchedWrite<ScanInput, Scan>(async (tx, scans) => {
  const { db, club, now } = tx;
  const lookups = scans.map((scan) => ({ ...lookupOf(club, scan), actor: scan.actor }));
  const visitors = await db
    .selectFrom('members')
    .select(['id', 'memberNumber', 'keyTag', 'firstName', 'lastName', 'status', 'membershipType', 'photoVersion'])
    .select(sql<Date | null>`(select max(at) from check_ins where member_id = members.id and counted)`.as('lastVisit'))
    .select(
      sql<boolean>`exists (select from bills where member_id = members.id and status = 'open' and failed_on is not null)`.as(
        'paymentOverdue',
      ),
    )
    .select(sql<boolean>`exists (select from challenge_entries where member_id = members.id and live)`.as('competing'))
    .select(waiverMissing.as('waiverMissing'))
    .where('id', '=', anyOf(await lockVisitors(tx, lookups)))
    .execute();
  const byNumber = new Map(visitors.map((visitor) => [visitor.memberNumber, visitor]));
  const byTag = new Map(visitors.map((visitor) => [visitor.keyTag, visitor]));
  const cards = await cardsOnDevices(tx, lookups);

  const rows: Insertable<Tables['checkIns']>[] = [];
  const replies = lookups.map(({ claim, memberNumber = '', keyTag = '', actor }): Scan => {
    // A whole member number wins over a key tag, and a key tag over a number typed without its zeros.
    const numbered = byNumber.get(memberNumber);
    const known = (keyTag === memberNumber ? numbered : undefined) ?? byTag.get(keyTag) ?? numbered;
    const staleCode = claim !== undefined && !(isFresh(claim, now) && cards.has(`${claim.device} ${known?.id}`));
    const outcome = decideScan(
      { status: known?.status, staleCode, lastVisit: known?.lastVisit ?? null },
      club.settings.checkInRepeatMinutes,
      now,
    );
    const counted = outcome.result === 'allowed' && !outcome.alreadyAt;
    if (known && counted) known.lastVisit = now;
    rows.push({
      memberId: known?.id,
      at: now,
      method: claim ? 'qr' : 'manual',
      result: outcome.result,
      reason: outcome.reason,
      counted,
    });
    return {
      ...outcome,
      at: now,
      paymentOverdue: known?.paymentOverdue ?? false,
      waiverMissing: known?.waiverMissing ?? false,
      member: known ? { ...known, photoUrl: photoUrl({ ...tx, actor }, known) } : null,
    };
  });
  await insertRows(db, 'checkIns', rows).execute();
  const memberIds = visitors.filter(({ competing, lastVisit }) => competing && lastVisit === now).map(({ id }) => id);
  if (memberIds.length > 0) await visitJob.queue(tx, { memberIds });
  await publish(
    tx,
    ['/api/check-ins', '/api/me/check-ins'],
    [...visitors.map(({ id }) => id), ...scans.map(({ actor }) => actor.id)],
  );
  return replies;
});
