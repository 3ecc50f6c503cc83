import { randomUUID } from 'node:crypto';
import { groupOf } from '@club/domain/common/collections';
import { addDays, datesFrom } from '@club/domain/time/plain-date';
import { must } from './club';
import { turnDuesOn } from './family';
import { addProgram, DECLINING_CARD, GOOD_CARD, payer } from './money';
import { addClass, addCourt } from './steps';
import { TODAY } from './training';

export const WEEK = datesFrom(TODAY, 7);

/** Members who pay dues this week and have a phone and a trainer, and too few places for them. */
export async function fillWorld(club, size) {
  await club.settings({ courtLateFeeCents: 500, courtLateCancelHours: 48, courtFeeGraceMinutes: 0 });
  const trainer = await club.person('trainer');
  const members = [];
  for (let index = 0; index < size; index++) {
    const columns = { membershipType: 'Adult', joinedOn: `2026-03-${10 + (index % 5)}`, trainerId: trainer.id };
    const member = await payer(club, index % 6 ? GOOD_CARD : DECLINING_CARD, columns);
    await must(member.put('/api/me/push-device', { kind: 'expo', address: `ExponentPushToken[${member.id}]` }));
    members.push(member);
  }
  await turnDuesOn(club);
  return {
    members,
    manager: club.manager,
    classes: await Promise.all(
      WEEK.map((date) => addClass(club, { startsAt: `${addDays(date, 1)}T07:00`, capacity: 3 })),
    ),
    courts: [await addCourt(club), await addCourt(club)],
    programs: [await addProgram(club, { capacity: 5 }), await addProgram(club, { capacity: 50 })],
    made: new Map(),
  };
}

/**
 * Something that this member does, or that staff do for them. Once the request is acknowledged, `proof` of its reply is
 * a query that must find a row for ever after.
 */
export function nextRequest({ manager, classes, courts, programs, made }, dice, date, member) {
  const id = randomUUID();
  const own = (table) => groupOf(made, `${member.id} ${table}`);
  const make = (table, path, body, as = member) => ({
    as,
    method: 'POST',
    path,
    body: { id, ...body },
    proof({ id: given = id }) {
      own(table).push(given);
      return `select from ${table} where id = '${given}'`;
    },
  });
  const withLast = (table, request) => own(table).length > 0 && request(own(table).pop());
  const undo = (table, path) =>
    withLast(table, (last) => ({
      method: 'DELETE',
      path: `${path}/${last}`,
      proof: () => `select from ${table} where id = '${last}' and status = 'cancelled'`,
    }));
  return dice.pick([
    () => make('class_registrations', `/api/classes/${dice.pick(classes).id}/registrations`),
    () =>
      make('court_reservations', '/api/court-reservations', {
        courtId: dice.pick(courts).id,
        startsAt: `${addDays(date, dice.between(1, 2))}T${dice.between(10, 20)}:00`,
        durationMin: 60,
      }),
    () =>
      make('program_registrations', `/api/programs/${dice.pick(programs).id}/registrations`, { priceCents: 12_000 }),
    () => undo('class_registrations', '/api/registrations'),
    () => undo('court_reservations', '/api/court-reservations'),
    () => undo('program_registrations', '/api/registrations'),
    () =>
      withLast('transactions', (last) => ({
        ...make('transactions', `/api/transactions/${last}/refunds`, { amountCents: 300 }, manager),
        proof: () => `select from transactions where id = '${id}' and status = 'paid'`,
      })) ||
      withLast('bills', (last) => make('transactions', `/api/bills/${last}/payments`)) ||
      make('bills', `/api/members/${member.id}/fees`, { description: 'Restring', amountCents: 900 }, manager),
    () => make('messages', `/api/chats/${member.id}/messages`, { body: 'Is porridge enough?' }),
    () => ({
      ...make('nutrition_logs', `/api/me/nutrition-logs/${id}`, { date, name: 'Private porridge', calories: 1 }),
      method: 'PUT',
    }),
    () => ({
      as: manager,
      method: 'POST',
      path: '/api/check-ins',
      body: { memberNumber: member.memberNumber },
      proof: ({ at }) => `select from check_ins where member_id = '${member.id}' and at = '${at}'`,
    }),
  ])();
}

/** Notices that are missing from an inbox, or are in it more than once. */
export const NOTICE_FAULTS = `
  with due as (
    select member_id, id as subject_id, 'court_booked' as type from court_reservations
    union all select member_id, id, case kind when 'refund' then 'refund' else 'receipt' end from transactions where status in ('paid', 'refunded')
    union all select member_id, id, 'payment_failed' from transactions where status = 'failed' and kind <> 'program'
    union all select member_id, id, 'fee_added' from bills where description = 'Restring'
    union all select member_id, program_id, 'program_booked' from program_registrations
    union all select member_id, class_id, 'class_booked' from class_registrations
    union all select member_id, id, 'announcement' from logins, announcements
  ), given as (
    select * from (select member_id, subject_id, replace(type, 'waitlisted', 'booked') as type from notifications) named
    where type in (select type from due)
  ) (table due except all table given) union all (table given except all table due)`;
