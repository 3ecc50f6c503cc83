create table announcements (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  marketing boolean not null,
  push boolean not null,
  published_at timestamptz not null,
  expires_at timestamptz,
  -- Members are told in id order, a few hundred at a time. This is the last who was.
  told_through uuid,
  push_sent boolean not null default false
);
create index announcements_by_time on announcements (published_at, id);
create index announcements_to_push on announcements (published_at) where push and not push_sent;
