import { type CardClaim, isFresh } from '@club/domain/check-in/card-code';
import { decideScan } from '@club/domain/check-in/rules';
import type { ScanInput, scanView } from '@club/domain/check-in/schemas';
import { line } from '@club/domain/common/schemas';
import { toMemberNumber } from '@club/domain/members/member-number';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { z } from 'zod';
import { dependantIdsOn } from '../../core/auth/family';
import { photoUrl } from '../../core/auth/media-url';
import type { Club } from '../../core/club/club';
import { today } from '../../core/club/current-club';
import type { Tx } from '../../core/context';
import { batchedWrite } from '../../core/database/batched-write';
import { lockWhere } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { waiverMissing } from '../documents/public';
import { deviceOf, verifiedClaim } from './card-key';

type Scan = z.infer<typeof scanView>;

type Known = 'id' | 'memberNumber' | 'keyTag' | 'firstName' | 'lastName' | 'status' | 'membershipType' | 'photoVersion';

interface Visitor extends Pick<Selectable<Tables['members']>, Known> {
  lastVisit: Date | null;
  paymentOverdue: boolean;
  competing: boolean;
  waiverMissing: boolean;
}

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

async function lockVisitors(tx: Tx, lookups: Lookup[]): Promise<Visitor[]> {
  const numbers = lookups.flatMap(({ memberNumber }) => memberNumber ?? []);
  const tags = lookups.flatMap(({ keyTag }) => keyTag ?? []);
  const scanned = sql<boolean>`member_number = any(${numbers}) or key_tag = any(${tags})`;
  const [, { rows }] = await Promise.all([
    lockWhere(tx, 'members', scanned),
    sql<Visitor>`
      select id, member_number, key_tag, first_name, last_name, status, membership_type, photo_version,
        (select max(at) from check_ins where member_id = members.id and counted) as last_visit,
        exists (select from bills where member_id = members.id and status = 'open' and failed_on is not null) as payment_overdue,
        exists (select from challenge_entries where member_id = members.id and live) as competing,
        ${waiverMissing} as waiver_missing
      from members where ${scanned}`.execute(tx.db),
  ]);
  return rows;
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

// Scans do not compete, so one batch is decided while another waits for its commit.
const BATCHES_AT_ONCE = 2;

/** Every scan is stored, denied ones too, before it is answered. */
export const checkIn = batchedWrite<ScanInput, Scan>(async (tx, scans) => {
  const { app, db, club, now } = tx;
  const lookups = scans.map((scan) => ({ actor: scan.actor, ...lookupOf(club, scan) }));
  const [visitors, cards] = await Promise.all([lockVisitors(tx, lookups), cardsOnDevices(tx, lookups)]);
  const byNumber = new Map(visitors.map((visitor) => [visitor.memberNumber, visitor]));
  const byTag = new Map(visitors.map((visitor) => [visitor.keyTag, visitor]));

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
      at: now,
      paymentOverdue: known?.paymentOverdue ?? false,
      waiverMissing: known?.waiverMissing ?? false,
      member: known ? { photoUrl: photoUrl({ app, db, club, now, actor }, known), ...known } : null,
      ...outcome,
    };
  });
  const memberIds = visitors.filter(({ competing, lastVisit }) => competing && lastVisit === now).map(({ id }) => id);
  await Promise.all([
    insertRows(db, 'checkIns', rows).execute(),
    memberIds.length > 0 && visitJob.queue(tx, { memberIds }),
    publish(
      tx,
      ['/api/check-ins', '/api/me/check-ins'],
      [...visitors.map(({ id }) => id), ...scans.map(({ actor }) => actor.id)],
    ),
  ]);
  return replies;
}, BATCHES_AT_ONCE);
