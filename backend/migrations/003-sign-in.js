export const up = knex =>
  knex.raw(`
    create table challenges (
      id uuid primary key,
      email text not null,
      purpose text not null check (purpose in ('sign_in', 'apply')),
      code_hash bytea not null,
      misses integer not null default 0,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users
    );
    create index on sessions (user_id);

    create table session_tokens (
      session_id uuid not null references sessions on delete cascade,
      generation integer not null,
      access_hash bytea primary key,
      access_expires_at timestamptz not null,
      refresh_hash bytea not null unique,
      refresh_expires_at timestamptz not null
    );
    create index on session_tokens (session_id);

    -- The shape that rate-limiter-flexible expects.
    create table rate_counters (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);

export const down = knex =>
  knex.raw('drop table rate_counters, session_tokens, sessions, challenges');
