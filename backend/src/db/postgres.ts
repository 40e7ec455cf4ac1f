import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import { type Engine, EVENT_CHANNEL, isoTypes, type Listener } from './engine';

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_AFTER_MS = 500;
const LISTEN_CHECK_MS = 15_000;

/** JIT compiling takes longer than any query here, and the default page cost is that of a spinning disk. */
export const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

// The database frees the locks of a process that has gone silent: at worst after one statement and one idle spell,
// 45 s. If the silence begins in the middle of a message, only TCP notices, after 40 s.
const TIME_LIMITS = [
  'statement_timeout=25s',
  'idle_in_transaction_session_timeout=20s',
  'lock_timeout=10s',
  'tcp_keepalives_idle=20s',
  'tcp_keepalives_interval=5s',
  'tcp_keepalives_count=4',
  'tcp_user_timeout=40s',
];
/** Longer than any statement may run, so it means that the database has gone silent. */
const SILENCE_MS = 30_000;

function openPool(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, types: isoTypes });
  // A lost connection also fails its query, which is where it is handled. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function openPostgres(connectionString: string, log: Log): Engine {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The default search path would change with the role.
    options: `${PLANNER_OPTIONS} -c datestyle=ISO -c search_path=public`,
  };
  const pool = openPool({
    ...connection,
    options: [connection.options, ...TIME_LIMITS].join(' -c '),
    query_timeout: SILENCE_MS,
    max: POOL_SIZE,
    idleTimeoutMillis: 300_000,
  });

  let closed = false;
  let listening: pg.Client | undefined;

  async function connectListener(listener: Listener) {
    const client = new pg.Client({
      ...connection,
      application_name: 'rehab-listen',
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    listening = client;
    client.on('error', () => void client.end());
    client.on('notification', ({ payload }) => listener.onEvent(payload ?? ''));
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    // A connection that died silently would otherwise look like a quiet day.
    const check = setInterval(() => client.query('select').catch(() => client.end()), LISTEN_CHECK_MS);
    client.once('end', () => {
      clearInterval(check);
      void relisten(listener);
    });
  }

  async function relisten(listener: Listener) {
    if (!closed) log.warn('Lost the database connection for live events');
    while (!closed) {
      try {
        await connectListener(listener);
        return listener.onResumed();
      } catch {
        await sleep(RELISTEN_AFTER_MS);
      }
    }
  }

  return {
    pool,
    async withoutTimeLimits(work) {
      const unlimited = openPool(connection);
      await work(unlimited).finally(() => unlimited.end());
    },
    listen: connectListener,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
