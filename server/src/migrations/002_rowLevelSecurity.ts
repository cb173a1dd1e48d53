import {sql, type Kysely} from 'kysely';

const functions = sql`
  create function get_caller_id() returns uuid stable
    return nullif(current_setting('bladetime.user_id', true), '')::uuid;

  -- The email, token hash, join code or subject hashes by which a request may find a row.
  create function get_lookup_key() returns text stable
    return nullif(current_setting('bladetime.lookup_key', true), '');

  create function get_owned_unit_id() returns uuid stable
    return (select id from units where owner_id = get_caller_id());

  create function get_joined_unit_id() returns uuid stable security definer
    return (select unit_id from memberships where user_id = get_caller_id());

  create function get_commanded_unit_id() returns uuid stable security definer
    return (select unit_id from memberships where user_id = get_caller_id() and role = 'commander');

  -- Every request looks up its token, so this saves the round trips of a transaction.
  create function find_token(lookup_key text) returns setof tokens
    language plpgsql set role = bladetime_app as $$
    begin
      perform set_config('bladetime.lookup_key', lookup_key, true);
      return query select * from tokens where token_hash = lookup_key;
    end $$;
`;

const grants = sql`
  grant usage on schema public to bladetime_app;
  grant select, insert, update, delete
    on accounts, tokens, records, units, snapshots, attempts to bladetime_app;
  grant select, insert, update (role, share_status, initials, rank), delete
    on memberships to bladetime_app;
`;

// A function in a subquery is evaluated once for each statement, not once for each row.
const policies = sql`
  create policy own_row on accounts using (id = (select get_caller_id()));
  create policy lookup on accounts for select using (email = (select get_lookup_key()));

  create policy own_rows on tokens using (user_id = (select get_caller_id()));
  create policy lookup on tokens for select using (token_hash = (select get_lookup_key()));

  create policy own_rows on records using (user_id = (select get_caller_id()));

  create policy lookup on attempts
    using (subject_hash = any (string_to_array(get_lookup_key(), ',')));

  create policy member_select on units for select using (id = (select get_joined_unit_id()));
  create policy lookup on units for select using (join_code = (select get_lookup_key()));
  create policy owner_all on units using (owner_id = (select get_caller_id()));
  create policy owner_transfer on units for update
    using (owner_id = (select get_caller_id()))
    with check (owner_id in (select user_id from memberships where unit_id = units.id));

  create policy own_select on memberships for select using (user_id = (select get_caller_id()));
  -- get_commanded_unit_id reads memberships as the table owner, to whom forced policies also
  -- apply. The test of current_user ends that recursion.
  create policy commander_select on memberships for select using (
    case when current_user = 'bladetime_app' then unit_id = (select get_commanded_unit_id()) end
  );
  create policy own_insert on memberships for insert with check (
    user_id = (select get_caller_id()) and (
      unit_id = (select get_owned_unit_id())
      or role = 'member' and unit_id = (select id from units where join_code = get_lookup_key())
    )
  );
  create policy own_update on memberships for update
    using (user_id = (select get_caller_id()))
    with check (role = 'member' or unit_id = (select get_commanded_unit_id()));
  create policy owner_update on memberships for update
    using (unit_id = (select get_owned_unit_id()));
  create policy own_or_owner_delete on memberships for delete
    using (user_id = (select get_caller_id()) or unit_id = (select get_owned_unit_id()));

  create policy own_row on snapshots using (user_id = (select get_caller_id()));
  create policy commander_select on snapshots for select
    using (unit_id = (select get_commanded_unit_id()));
`;

const TABLE_NAMES = [
  'accounts',
  'tokens',
  'records',
  'units',
  'memberships',
  'snapshots',
  'attempts',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`${functions} ${grants} ${policies}`.execute(database);
  for (const table of TABLE_NAMES.map(name => sql.table(name))) {
    await sql`
      alter table ${table} enable row level security, force row level security;
      create policy maintenance on ${table} to pg_database_owner
        using (current_setting('bladetime.maintenance', true) = 'on');
    `.execute(database);
  }
}
