-- Not a closure, but courts that are held for a lesson, a program or a league match.
alter table closures add column held boolean not null default false;
update closures set held = true where id in (select closure_id from lessons union select closure_id from programs);
create index lessons_by_closure on lessons (closure_id);

create table court_watches (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  sport text not null,
  date date not null,
  earliest text not null,
  latest text not null,
  duration_min integer not null,
  -- A fitting slot is free and the member knows. They are told again only after it has gone and another opens.
  offered boolean not null,
  unique (member_id, date, sport, earliest, latest, duration_min)
);
create index court_watches_by_date on court_watches (date);

create table draws (
  date date primary key,
  seed text not null,
  drawn_at timestamptz not null
);

create table draw_entries (
  date date not null,
  member_id uuid not null references members,
  wishes jsonb not null,
  -- The rest is the record of the draw: the losses that counted, the place drawn, and what came of it.
  losses integer,
  position integer,
  outcome text,
  reservation_id uuid references court_reservations,
  primary key (member_id, date)
);
create index draw_entries_by_date on draw_entries (date);
create index draw_entries_waiting on draw_entries (date) where outcome is null;

create table open_games (
  id uuid primary key references court_reservations,
  format text not null,
  min_level integer not null,
  max_level integer not null,
  note text not null,
  invited_ids uuid[] not null default '{}'
);

create table player_levels (
  member_id uuid not null references members,
  sport text not null,
  level integer not null,
  listed boolean not null,
  primary key (member_id, sport)
);
create index player_levels_listed on player_levels (sport, level, member_id) where listed;

create table leagues (
  id uuid primary key references programs,
  sport text not null,
  best_of integer not null
);

create table league_teams (
  id uuid primary key,
  league_id uuid not null references leagues,
  member_ids uuid[] not null,
  withdrawn boolean not null default false
);
create index league_teams_by_league on league_teams (league_id);

create table matches (
  id uuid primary key,
  league_id uuid not null references leagues,
  round integer not null,
  home_id uuid not null references league_teams,
  -- Null for a bye.
  away_id uuid references league_teams,
  -- Null unless it holds a court, which it does by a row in closures that has the match's id.
  court_id uuid references courts on delete set null,
  place text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  state text not null,
  score jsonb not null,
  -- home or away: who entered the score, and who won. A double walkover has no winner.
  reporter text,
  winner text
);
create index matches_by_league on matches (league_id, starts_at);
create index matches_by_end on matches (ends_at);
