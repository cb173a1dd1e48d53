import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key,
      email text not null unique check (email = lower(email)),
      password_hash text not null,
      recovery_code_hash text not null,
      cursor bigint not null default 0
    );

    create table tokens (
      token_hash text primary key,
      user_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on tokens (user_id);

    create table records (
      user_id uuid not null references accounts on delete cascade,
      id text collate "C" not null,
      type text collate "C" not null,
      written_at bigint not null,
      -- No query reads inside a record, so json avoids the conversions of jsonb.
      record json not null,
      primary key (user_id, id, type),
      unique (user_id, written_at)
    );

    create table units (
      id uuid primary key,
      name text not null,
      join_code text not null unique,
      owner_id uuid not null unique references accounts
    );

    create table memberships (
      user_id uuid primary key references accounts on delete cascade,
      unit_id uuid not null references units on delete cascade,
      role text not null check (role in ('member', 'commander')),
      share_status boolean not null default false,
      initials text not null,
      rank text,
      joined_at timestamptz not null,
      unique (unit_id, user_id)
    );

    create table snapshots (
      user_id uuid primary key,
      unit_id uuid not null,
      snapshot json not null,
      received_at timestamptz not null,
      foreign key (unit_id, user_id) references memberships (unit_id, user_id) on delete cascade
    );
    create index on snapshots (unit_id);

    create table attempts (
      subject_hash text not null,
      scope text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, scope)
    );
  `.execute(database);
}
