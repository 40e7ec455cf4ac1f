import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isSilence } from './failures';
import type { Db } from './tables';

const statementNames = new Map<string, string>();

/** Planning a query under row-level security costs more than running it, so each is prepared once a connection. */
function prepared(text: string, values: unknown[]): pg.QueryConfig {
  if (values.length === 0) return { text };
  const name = statementNames.get(text) ?? `q${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

export function createQueryBuilder(pool: pg.Pool): Db {
  async function connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query(prepared(text, values)).catch((error: unknown) => {
        // The driver would go on using the connection, and every later query would wait behind this one.
        if (isSilence(error)) void client.end();
        throw error;
      });
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
