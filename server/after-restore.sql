-- Run after restoring a backup and before starting the server.
begin;
set local bladetime.maintenance = on;

-- Each phone must sign in again, which uploads the records that the backup lacks.
delete from tokens;

-- An aviator may have stopped sharing since the backup was taken.
delete from snapshots;
update memberships set share_status = false;

commit;
