create table second_factors (
  member_id uuid primary key references members,
  -- The authenticator's key follows from this and the club's secret.
  seed text not null,
  -- False until a code has shown that the authenticator has the key.
  confirmed boolean not null,
  -- The 30-second step of the last code accepted, so that no code works twice.
  last_step bigint not null,
  recovery_hashes text[] not null
);
