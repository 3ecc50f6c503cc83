create table videos (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  category text not null,
  equipment text[] not null,
  duration_sec integer not null,
  -- A clip that ships with the server has its exercise's slug, and a link its address. An upload has neither.
  slug text unique,
  address text,
  thumbnail_version integer,
  removed boolean not null default false
);

create table watch_positions (
  member_id uuid not null references members,
  video_id uuid not null references videos,
  seconds integer not null,
  watched_at timestamptz not null,
  primary key (member_id, video_id)
);
