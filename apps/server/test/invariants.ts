import { expect } from 'vitest';

const BROKEN = {
  'two reservations on one floor at once': `
    select a.id from court_reservations a join court_reservations b on a.id < b.id and a.starts_at < b.ends_at and b.starts_at < a.ends_at
    join courts x on x.id = a.court_id join courts y on y.id = b.court_id
    where a.status = 'confirmed' and b.status = 'confirmed' and (x.id = y.id or x.lined_on_id = y.id or y.lined_on_id = x.id)`,
  'a reservation to come inside a closure': `
    select r.id from court_reservations r join closure_periods p on r.starts_at < p.ends_at and p.starts_at < r.ends_at
    join closures c on c.id = p.closure_id
    where r.status = 'confirmed' and r.ends_at > :now and (c.court_ids is null or r.court_id = any(c.court_ids))`,
  'a member over the court limit': `
    select member_id from court_reservations where status = 'confirmed' and ends_at > :now group by 1 having count(*) > 2`,
  'a member in two things at once': `
    select a.member_id from agenda_entries a join agenda_entries b using (member_id)
    where a.target_id < b.target_id and 'program' not in (a.kind, b.kind) and a.state = 'booked' and b.state = 'booked'
      and a.starts_at < b.ends_at and b.starts_at < a.ends_at and least(a.ends_at, b.ends_at) > :now`,
  'counters that differ from the rows': `
    select id from classes c where (booked_count, waitlist_count) <> (
      select count(*) filter (where status in ('booked', 'attended', 'no_show')), count(*) filter (where status = 'waitlisted')
      from class_registrations where class_id = c.id)`,
  'a free place while someone waits': `
    select id from classes where starts_at > :now and booked_count < capacity and waitlist_count > 0`,
  'a booking to come held by an inactive member': `
    select member_id from agenda_entries join members on id = member_id
    where state in ('booked', 'waitlisted') and starts_at > :now and status <> 'active' and frozen_until is null`,
  'an agenda that differs from the bookings': `
    with truth as (
      select class_id as target_id, member_id, status as state, starts_at from class_registrations join classes on classes.id = class_id
      where status <> 'cancelled'
      union all
      select id, unnest(guest_ids || member_id), 'booked', starts_at from court_reservations where status = 'confirmed'
    ), agenda as (select target_id, member_id, state, starts_at from agenda_entries
      where state <> 'cancelled' and kind in ('class', 'court'))
    (table truth except table agenda) union all (table agenda except table truth)`,
};

export async function expectInvariants(club) {
  for (const [name, query] of Object.entries(BROKEN)) {
    expect(await club.rows(query.replaceAll(':now', `'${club.clock.now().toISOString()}'`)), name).toEqual([]);
  }
}
