create table courts (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  sports text[] not null,
  opens_at text not null,
  closes_at text not null,
  weekday_hours jsonb not null,
  -- The court on whose floor this one is lined.
  lined_on_id uuid references courts on delete set null,
  archived boolean not null default false
);

create table court_reservations (
  id uuid primary key,
  court_id uuid not null references courts,
  member_id uuid not null references members,
  sport text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  guest_ids uuid[] not null,
  status text not null default 'confirmed',
  late boolean not null default false,
  created_at timestamptz not null,
  constraint court_reservations_no_overlap
    exclude using gist (court_id with =, tstzrange(starts_at, ends_at) with &&) where (status = 'confirmed')
);
create index court_reservations_by_time on court_reservations (starts_at);
create index court_reservations_by_host on court_reservations (member_id, ends_at);
create index court_reservations_by_court on court_reservations (court_id);

create table closures (
  id uuid primary key default gen_random_uuid(),
  -- Null closes the whole club.
  court_ids uuid[],
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  repeat jsonb,
  reason text not null
);

-- Each stretch of time that a closure covers.
create table closure_periods (
  closure_id uuid not null references closures on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  primary key (closure_id, starts_at)
);
create index closure_periods_by_end on closure_periods (ends_at);
