import type {Migration} from 'kysely';
import * as tables from './001_tables';
import * as rowLevelSecurity from './002_rowLevelSecurity';
import * as memberColumns from './003_memberColumns';

/** Append only: a released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_tables': tables,
  '002_rowLevelSecurity': rowLevelSecurity,
  '003_memberColumns': memberColumns,
};
