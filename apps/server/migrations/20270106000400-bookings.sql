-- One row for each person in each class or reservation. The feature that owns the booking keeps it true.
create table agenda_entries (
  target_id uuid not null,
  member_id uuid not null references members,
  kind text not null,
  state text not null,
  title text not null,
  place text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- The calendar's SEQUENCE.
  sequence integer not null default 0,
  reminder_due boolean not null,
  updated_at timestamptz not null,
  primary key (target_id, member_id)
);
create index agenda_entries_by_member on agenda_entries (member_id, ends_at, target_id);
create index agenda_entries_to_remind on agenda_entries (starts_at) where reminder_due;

create table calendar_feeds (
  member_id uuid primary key references members,
  id uuid not null unique
);
