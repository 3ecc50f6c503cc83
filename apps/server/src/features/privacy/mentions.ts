import { fullName, shortName } from '@club/domain/format/names';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../core/context';
import type { MemberRow } from '../members/public';

const UNNAMED = 'A former member';

/** Takes a member's name out of other people's notices and bookings. Only those shared with them change, so a namesake's do not. */
export async function eraseMentions({ db }: Tx, member: MemberRow): Promise<void> {
  const shared = sql`select target_id from agenda_entries where member_id = ${member.id}`;
  const unnamed = (column: string): RawBuilder<unknown> =>
    sql`${sql.ref(column)} = replace(replace(${sql.ref(column)}, ${fullName(member)}, ${UNNAMED}), ${shortName(member)}, ${UNNAMED})`;
  // A guardian's copies of their notices, and notices of their messages, link to them.
  await db.deleteFrom('notifications').where('link', 'like', `%${member.id}%`).execute();
  await sql`delete from notifications where subject_id in (select id from messages where sender_id = ${member.id})`.execute(
    db,
  );
  await sql`update notifications set ${unnamed('title')}, ${unnamed('body')} where subject_id in (${shared})`.execute(
    db,
  );
  await sql`update agenda_entries set ${unnamed('title')} where target_id in (${shared})`.execute(db);
}
