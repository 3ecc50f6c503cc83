-- A member list between its upload and its import.
create table member_imports (
  id uuid primary key default gen_random_uuid(),
  -- The file's cells, without any password column. Null once imported.
  sheet json,
  options json,
  state text not null default 'uploaded',
  progress real not null default 0,
  report json,
  created_at timestamptz not null
);
