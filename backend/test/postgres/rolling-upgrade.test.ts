import { readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createDatabase, runSql } from '../../../testing/postgres-cluster';
import { ENSURE_ROLES, migrate } from '../../src/db/migrate';
import { createQueryBuilder } from '../../src/db/query-builder';

test('processes that upgrade together get past a request of one that still runs', async () => {
  const { url } = await createDatabase(inject('postgres'));
  await runSql(url, ENSURE_ROLES);
  await runSql(url, readFileSync(new URL('../fixtures/release-0.1.0/database.sql', import.meta.url), 'utf8'));
  const db = createQueryBuilder(new pg.Pool({ connectionString: url }));
  const request = new pg.Client(url);
  await request.connect();
  onTestFinished(() => Promise.all([request.end(), db.destroy()]));

  async function upgradeDuringRequest() {
    await request.query('begin; select from session; update link set label = label');
    const upgrades = Promise.all([migrate(db), migrate(db), migrate(db)]);
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'";
    await expect.poll(() => runSql(url, waiting)).toHaveLength(1);
    await Promise.all([upgrades, request.query('update appointment set title = title; commit')]);
  }
  await upgradeDuringRequest();
  await runSql(url, "update applied_routines set digest = 'of other files'");
  await upgradeDuringRequest();
  expect(await runSql(url, "select from applied_routines where digest = 'of other files'")).toEqual([]);
});
