import type { ProgramView, participantView } from '@club/domain/programs/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Ctx } from '../../core/context';
import { type Page, wholeList } from '../../core/database/page';
import { notFound } from '../../core/errors';
import { refundDue } from './program-store';
import type { ProgramRow } from './tables';

function selectPrograms({ db }: Ctx) {
  return db
    .selectFrom('programs')
    .leftJoin('members', 'members.id', 'programs.trainerId')
    .selectAll('programs')
    .select(sql<string | null>`first_name || ' ' || last_name`.as('trainerName'))
    .select(
      sql<number>`(select count(distinct member_id) from program_registrations where program_id = programs.id and status <> 'cancelled')`.as(
        'registeredCount',
      ),
    );
}

async function toViews(
  call: Call,
  programs: (ProgramRow & Pick<ProgramView, 'trainerName' | 'registeredCount'>)[],
  memberId: string | undefined,
): Promise<ProgramView[]> {
  const own = await call.db
    .selectFrom('programRegistrations')
    .selectAll()
    .where('memberId', '=', actingFor(call, memberId))
    .where('status', '<>', 'cancelled')
    .orderBy('createdAt', 'desc')
    .execute();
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
        holdsCourts: closureId !== null,
        pack: sessions && trainerId ? { sessions, trainerId } : null,
        mine: mine ?? null,
      };
    }),
  );
}

/** Those that have not ended. */
export async function listPrograms(call: Call, memberId?: string): Promise<Page<ProgramView>> {
  return wholeList(
    await toViews(
      call,
      await selectPrograms(call)
        .where('endsAt', '>', call.now)
        .where('cancelled', '=', false)
        .orderBy('startsAt')
        .execute(),
      memberId,
    ),
  );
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
