// Runs before anything is installed, so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Shows the command's own output only if it fails. @param {string} command @param {{ cwd?: string }} [options] */
export function run(command, { cwd = '.' } = {}) {
  const { status, stdout, stderr } = spawnSync(command, { shell: true, cwd: join(ROOT, cwd), maxBuffer: Infinity });
  if (status !== 0) {
    console.error(`${stdout}${stderr}Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

/** @param {string} path @returns {string[]} */
export const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

/**
 * Does `work` unless `output` was last made from exactly these sources and settings.
 * @param {{ doing: string, output: string, sources: string[], settings?: unknown }} step
 * @param {() => unknown} work
 */
export async function whenStale({ doing, output, sources, settings }, work) {
  const digest = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of sources.flatMap((source) => filesIn(join(ROOT, source))))
    digest.update(file).update(readFileSync(file));
  const fingerprint = digest.digest('hex');
  const stamp = join(ROOT, 'node_modules/.cache/built', output.replace(/\W/g, '-'));
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  // Standard output is kept for results, such as the name that `npm pack` prints.
  console.error(`${doing} ...`);
  rmSync(stamp, { force: true });
  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
