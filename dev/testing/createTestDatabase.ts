import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Runs `statement` on a connection of its own and returns the rows. */
export async function executeSql(databaseUrl: string, statement: string) {
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database in the cluster that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const clusterUrl = process.env.DATABASE_URL;
  if (!clusterUrl) {
    throw new Error('DATABASE_URL must be set to create a test database');
  }
  const name = `bladetime_test_${randomBytes(8).toString('hex')}`;
  await executeSql(
    clusterUrl,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    async drop() {
      await executeSql(clusterUrl, `drop database ${name} with (force)`);
    },
  };
}
