import {sql, type Kysely} from 'kysely';

/**
 * A policy cannot name columns, so `owner_update` would also let a unit's owner turn a member's
 * sharing on.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function reject_member_update() returns trigger language plpgsql as $$
      begin
        raise insufficient_privilege
          using message = 'Only the member can update share_status, initials or rank';
      end $$;

    create trigger member_columns before update of share_status, initials, rank on memberships
      for each row when (current_user = 'bladetime_app' and old.user_id <> get_caller_id())
      execute function reject_member_update();
  `.execute(database);
}
