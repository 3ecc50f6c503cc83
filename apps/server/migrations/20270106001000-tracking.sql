create table workout_logs (
  id uuid primary key,
  member_id uuid not null references members,
  date date not null,
  title text not null,
  duration_min integer,
  notes text not null,
  exercises jsonb not null,
  -- The exercises' names in lower case, to find the workouts that a record depends on.
  exercise_keys text[] not null,
  -- The session of the training plan that this performed.
  plan_session_id uuid,
  -- manual, device or file. An imported workout keeps its id, type and start there, whatever is done to it here.
  source text not null default 'manual',
  source_id text,
  source_type text,
  started_at timestamptz,
  -- The member changed it, so its source no longer changes or removes it.
  edited boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz not null,
  changed_at timestamptz not null
);
create index workout_logs_by_date on workout_logs (member_id, date);
create unique index workout_logs_by_source on workout_logs (member_id, source_id) where source_id is not null;
create index workout_logs_from_files on workout_logs (member_id) where source = 'file';
create index workout_logs_by_session on workout_logs (plan_session_id) where plan_session_id is not null;

-- Derived from workout_logs at each write, so that reading it costs the same after years of logs.
create table exercise_records (
  member_id uuid not null references members,
  key text not null,
  record jsonb not null,
  primary key (member_id, key)
);

create table nutrition_logs (
  id uuid primary key,
  member_id uuid not null references members,
  date date not null,
  meal text not null,
  name text not null,
  calories integer not null,
  protein_g double precision,
  carbs_g double precision,
  fat_g double precision,
  created_at timestamptz not null,
  changed_at timestamptz not null
);
create index nutrition_logs_by_date on nutrition_logs (member_id, date);

create table weight_logs (
  id uuid primary key,
  member_id uuid not null references members,
  date date not null,
  weight_kg double precision not null,
  created_at timestamptz not null,
  changed_at timestamptz not null
);
create index weight_logs_by_date on weight_logs (member_id, date, created_at);

create table daily_steps (
  member_id uuid not null references members,
  date date not null,
  steps integer not null,
  -- The sign-in that reported it. Another phone replaces the total only with a larger one.
  device uuid not null,
  changed_at timestamptz not null,
  primary key (member_id, date)
);

create table goals (
  member_id uuid not null references members,
  metric text not null,
  target double precision not null,
  deadline date not null,
  start double precision not null,
  -- The weight log that gave the start, so that correcting it corrects the goal.
  start_log_id uuid,
  primary key (member_id, metric)
);

create table tracking_profiles (
  member_id uuid primary key references members,
  unit text not null default 'lb',
  share_with_trainer boolean not null default false,
  linked_at timestamptz,
  last_sync_at timestamptz,
  found_data boolean not null default false
);
