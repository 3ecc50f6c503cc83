create table programs (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  title text not null,
  description text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  price_cents integer not null,
  capacity integer not null,
  refund_until timestamptz,
  -- A pack: so many sessions with this trainer.
  sessions integer,
  trainer_id uuid references members,
  -- The closure that holds its courts.
  closure_id uuid references closures on delete set null,
  cancelled boolean not null default false
);
create index programs_by_end on programs (ends_at);

-- A paid registration has the id of its transaction. It is held while that is pending, and deleted if that fails.
create table program_registrations (
  id uuid primary key,
  program_id uuid not null references programs,
  member_id uuid not null references members,
  status text not null,
  sessions integer,
  attendance text,
  created_at timestamptz not null
);
create unique index program_registrations_live on program_registrations (program_id, member_id)
  where status <> 'cancelled' and sessions is null;
create index program_registrations_by_program on program_registrations (program_id);
create index program_registrations_by_member on program_registrations (member_id);
create index program_registrations_held on program_registrations (id) where status = 'held';

create table lessons (
  id uuid primary key,
  registration_id uuid not null references program_registrations,
  place text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  closure_id uuid references closures on delete set null,
  -- booked, returned (cancelled in time) or forfeited.
  status text not null
);
create index lessons_by_registration on lessons (registration_id);
create index lessons_by_end on lessons (ends_at);
