import { byId } from '@club/domain/common/collections';
import { DAYS_LISTED_AFTER_END } from '@club/domain/programs/rules';
import type { ProgramView, participantView, programsQuery } from '@club/domain/programs/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Ctx } from '../../core/context';
import { type Page, wholeList } from '../../core/database/page';
import { anyOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import { refundDue } from './program-store';
import type { ProgramRow } from './tables';

function selectPrograms({ db }: Ctx) {
  return db
    .selectFrom('programs')
    .leftJoin('members', 'members.id', 'programs.trainerId')
    .selectAll('programs')
    .select(sql<string | null>`first_name || ' ' || last_name`.as('trainerName'))
    .select(sql<boolean>`exists (select from leagues where leagues.id = programs.id)`.as('hasFixtures'))
    .select(
      sql<number>`(select count(distinct member_id) from program_registrations where program_id = programs.id and status <> 'cancelled')`.as(
        'registeredCount',
      ),
    );
}

async function toViews(
  call: Call,
  programs: (ProgramRow & Pick<ProgramView, 'trainerName' | 'registeredCount' | 'hasFixtures'>)[],
  memberId: string | undefined,
): Promise<ProgramView[]> {
  const own = await call.db
    .selectFrom('programRegistrations')
    .selectAll()
    .where('memberId', '=', actingFor(call, memberId))
    .where('status', '<>', 'cancelled')
    .orderBy('createdAt', 'desc')
    .execute();
  const holdIds = programs.flatMap(({ closureId }) => closureId ?? []);
  const holds = byId(await call.db.selectFrom('closures').selectAll().where('id', '=', anyOf(holdIds)).execute());
  return Promise.all(
    programs.map(async (program) => {
      const { sessions, trainerId, refundUntil, startsAt, closureId } = program;
      const enrolment = own.find(({ programId }) => programId === program.id);
      const mine = enrolment && {
        id: enrolment.id,
        status: enrolment.status === 'held' ? ('held' as const) : ('booked' as const),
        refundCents: (await refundDue(call, program, enrolment, false)).cents,
      };
      return {
        ...program,
        refundUntil: refundUntil ?? startsAt,
        hold: holds.get(closureId ?? '') ?? null,
        pack: sessions && trainerId ? { sessions, trainerId } : null,
        mine: mine ?? null,
      };
    }),
  );
}

export async function listPrograms(
  call: Call,
  { memberId, ended }: z.infer<typeof programsQuery> = {},
): Promise<Page<ProgramView>> {
  const standing = selectPrograms(call).where('cancelled', '=', false);
  const chosen = ended
    ? standing
        .where('endsAt', '<=', call.now)
        .where('endsAt', '>', new Date(call.now.getTime() - DAYS_LISTED_AFTER_END * DAY_MS))
        .orderBy('endsAt', 'desc')
    : standing.where('endsAt', '>', call.now).orderBy('startsAt');
  return wholeList(await toViews(call, await chosen.execute(), memberId));
}

export async function viewProgram(call: Call, programId: string, memberId?: string): Promise<ProgramView> {
  const [view] = await toViews(
    call,
    await selectPrograms(call).where('programs.id', '=', programId).execute(),
    memberId,
  );
  if (!view) throw notFound('program');
  return view;
}

export function listParticipants({ db }: Ctx, programId: string): Promise<z.infer<typeof participantView>[]> {
  return db
    .selectFrom('programRegistrations as registration')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['members.id', 'firstName', 'lastName', 'registration.id as registrationId', 'attendance'])
    .where('programId', '=', programId)
    .where('registration.status', '=', 'booked')
    .orderBy('sortName')
    .execute();
}
