import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { StartError } from './errors';
import { randomSecret } from './secrets';

export async function readState<T>(dataDir: string, name: string): Promise<T | undefined> {
  const path = join(dataDir, name);
  return existsSync(path) ? (JSON.parse(await readFile(path, 'utf8')) as T) : undefined;
}

export async function writeState(dataDir: string, name: string, state: object) {
  const path = join(dataDir, name);
  await writeFile(`${path}.new`, JSON.stringify(state, null, 2), { mode: 0o600 });
  await rename(`${path}.new`, path);
}

/** Two processes on one embedded database would silently lose rows. The retries outlast a killed process's lock. */
async function lockFolder(dataDir: string) {
  try {
    return await lock(dataDir, {
      lockfilePath: join(dataDir, 'in-use'),
      stale: 10_000,
      update: 1000,
      retries: { retries: 12, factor: 1, minTimeout: 1000 },
    });
  } catch {
    throw new StartError(`DATA_DIR: another server is using ${dataDir}. Stop it, or choose another folder.`);
  }
}

/** Takes a trial's folder for this process, with the secrets that it made for itself. */
export async function openTrialFolder(dataDir: string) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const release = await lockFolder(dataDir);
  let secrets = await readState<{ secret: string; operatorKey: string }>(dataDir, 'secrets.json');
  if (!secrets) {
    secrets = { secret: randomSecret(), operatorKey: randomSecret() };
    await writeState(dataDir, 'secrets.json', secrets);
  }
  return { secrets, release };
}
