import type { signatureInput, waiverStanding } from '@club/domain/documents/schemas';
import { addMonths } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor, isOwnFamily } from '../../core/auth/acting-for';
import { today } from '../../core/club/current-club';
import type { Call } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, notFound } from '../../core/errors';
import { loadDocument } from './documents';

type Standing = z.infer<typeof waiverStanding>;

const CURRENT = sql<number>`(select max(version) from documents where kind = 'waiver')`;

/** For a query on `members`. */
export const waiverMissing = sql<boolean>`${CURRENT} is not null and not exists (select from waiver_signatures where member_id = members.id and version = ${CURRENT})`;

/** Where the member named stands, or else the caller and each of their dependants. */
export async function listWaivers(call: Call, memberId: string | undefined): Promise<Standing[]> {
  const ids = memberId ? [actingFor(call, memberId)] : [call.actor.id, ...call.actor.dependantIds];
  const rows = await call.db
    .selectFrom('members')
    .leftJoin('waiverSignatures', (on) => on.onRef('memberId', '=', 'members.id').on('version', '=', CURRENT))
    .select([
      'id',
      'firstName',
      'lastName',
      'birthDate',
      'signedName',
      'signedAt',
      'onPaper',
      waiverMissing.as('missing'),
    ])
    .where('id', '=', anyOf(ids))
    .orderBy('memberNumber')
    .execute();
  const adultIfBornBy = addMonths(today(call), -18 * 12);
  return rows.map((row) => {
    const ownMinor = row.id === call.actor.id && (row.birthDate ?? '') > adultIfBornBy;
    return {
      ...row,
      state: row.missing ? (ownMinor ? 'needs_guardian' : 'missing') : row.signedAt ? 'signed' : 'none',
    };
  });
}

/** For oneself, by a guardian for a dependant, or by staff who hold a signed paper. */
export function signWaiver(
  call: Call,
  { version, name, memberId = call.actor.id }: z.infer<typeof signatureInput>,
): Promise<void> {
  return transaction(call, async (tx) => {
    const [standing] = await listWaivers(tx, memberId);
    if (!standing) throw notFound('member');
    if (standing.state === 'needs_guardian') throw forbidden('A parent or guardian signs for anyone under 18.');
    if ((await loadDocument(tx, 'waiver')).version !== version)
      throw conflict('waiver_changed', 'The waiver has just changed. Read the new one first.');
    const onPaper = !isOwnFamily(tx, memberId);
    const added = await tx.db
      .insertInto('waiverSignatures')
      .values({ memberId, version, signerId: tx.actor.id, signedName: name, signedAt: tx.now, onPaper })
      .onConflict((existing) => existing.doNothing())
      .returning('version')
      .executeTakeFirst();
    if (added && memberId !== tx.actor.id)
      await audit(tx, [
        {
          area: 'accounts',
          summary: `${onPaper ? 'Recorded a signed paper of' : 'Signed as guardian'} version ${version} of the waiver`,
          memberId,
        },
      ]);
  });
}
