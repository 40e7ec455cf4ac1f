import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../../testing/server-process';

/** A trial, as `npm start` runs it. Each test makes its own facilities and accounts in it. */
export default async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), 'rehab-browser-'));
  const server = await startServerProcess({ DATA_DIR: dataDir });
  process.env.SERVER_URL = server.url;
  return async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  };
}
