import type { FastifyInstance } from 'fastify';
import { createSessionTokens } from './accounts/session-tokens';
import { addRoutes, createApp } from './app';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { createQueryBuilder } from './db/query-builder';
import { StartError } from './errors';
import { Hub } from './events/hub';
import { serveWebApp } from './http/web-app';
import { startJobs } from './jobs/start-jobs';
import { openMailbox } from './mail/mailbox';
import { openSmtp } from './mail/smtp';
import type { Services } from './services';
import { readEnvironment } from './settings';
import { openTrialFolder } from './trial-folder';

export interface PreparedServer {
  app: FastifyInstance;
  services: Services;
}

export interface ServerOptions {
  env: Record<string, string | undefined>;
  webRoot?: string;
  now?: () => number;
  logTo?: { write(line: string): void };
  /** Runs before any route is added. */
  prepare?: (app: FastifyInstance) => void;
  beforeListening?: (server: PreparedServer) => Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: { host: string; port: number }) {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new StartError(`HOST, PORT: cannot listen on ${host}:${port} (${error.message}).`);
  }
}

/** A connection that is busy when closing begins would otherwise stay open, idle, until its keep-alive ends. */
async function drain(app: FastifyInstance) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close();
  clearInterval(sweep);
}

export async function startServer(options: ServerOptions) {
  const { env, webRoot, now = Date.now, logTo = process.stdout, prepare, beforeListening } = options;
  const given = readEnvironment(env);
  const opened: (() => Promise<unknown>)[] = [];
  async function stop() {
    for (const close of opened.splice(0).reverse()) await close();
  }

  try {
    const folder = given.trial ? await openTrialFolder(given.dataDir) : undefined;
    if (folder) opened.push(folder.release);
    const secret = given.secret ?? folder?.secrets.secret;
    const operatorKey = given.operatorKey ?? folder?.secrets.operatorKey;
    if (!secret || !operatorKey) throw new StartError('SECRET and OPERATOR_KEY are needed.');
    const settings = { ...given, secret, operatorKey };

    const app = createApp(settings, logTo);
    const engine = settings.databaseUrl
      ? openPostgres(settings.databaseUrl, app.log)
      : await (await import('./db/embedded')).openEmbedded(settings.dataDir);
    opened.push(engine.close);
    await engine.withoutTimeLimits((pool) => migrate(createQueryBuilder(pool)));
    const db = createQueryBuilder(engine.pool);

    const hub = new Hub();
    await engine.listen({ onEvent: (payload) => hub.deliver(payload), onResumed: () => hub.announceGap() });
    const services: Services = { db, settings, now, log: app.log, tokens: createSessionTokens(secret, now) };

    prepare?.(app);
    await addRoutes(app, services, hub);
    const sendMail = settings.smtpUrl ? openSmtp(settings.smtpUrl) : openMailbox(app, settings);
    await serveWebApp(app, webRoot);
    const jobs = startJobs(services, hub, sendMail);
    opened.push(jobs.stop, () => drain(app));
    await beforeListening?.({ app, services });
    const address = await listen(app, settings);

    return { app, address, services, jobs, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
