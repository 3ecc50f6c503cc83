alter table members
  -- Marked by staff. Anyone under 18 in a household is a dependant without it.
  add dependant boolean not null default false,
  add emergency_contact text,
  add left_on date,
  add deleted_at timestamptz;

-- A payer whom staff chose is not replaced by an import.
alter table households add payer_chosen boolean not null default false;

create function is_dependant(member members, today date) returns boolean language sql immutable parallel safe
  return member.household_id is not null and (member.dependant or coalesce(member.birth_date > (today - interval '18 years')::date, false));

create table membership_requests (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  kind text not null,
  -- A freeze's first day, or a cancelled membership's last.
  effective_on date not null,
  until date,
  reason text not null,
  state text not null default 'pending',
  created_at timestamptz not null
);
create unique index membership_requests_pending on membership_requests (member_id) where state = 'pending';

create table member_notes (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  author_id uuid not null references members,
  body text not null,
  created_at timestamptz not null
);
create index member_notes_by_member on member_notes (member_id, created_at);

-- Every version of the privacy policy, the terms and the waiver.
create table documents (
  kind text not null,
  version integer not null,
  body text not null,
  published_at timestamptz not null,
  primary key (kind, version)
);

create table waiver_signatures (
  member_id uuid not null references members,
  version integer not null,
  signer_id uuid not null references members,
  signed_name text not null,
  signed_at timestamptz not null,
  -- Staff recorded a signed paper, so the name is not the signer's own.
  on_paper boolean not null default false,
  primary key (member_id, version)
);

-- The part of a bill's price that an imported credit covered, and whose credit it was. The amount is what is left to pay.
alter table bills
  add credit_cents integer not null default 0,
  add credit_from uuid references members,
  drop constraint bills_amount_cents_check,
  add check (amount_cents >= 0 and amount_cents + credit_cents > 0);
create index bills_by_credit on bills (credit_from) where credit_from is not null;

create index audit_entries_by_time on audit_entries (at, id);
create index audit_entries_by_area on audit_entries (area, at, id);
create index audit_entries_by_actor on audit_entries (actor_id, at, id) where actor_id is not null;
create index bills_by_member on bills (member_id, period_until);
create index check_ins_by_time on check_ins using brin (at);
create index transactions_by_time on transactions (created_at);
