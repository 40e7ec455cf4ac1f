// Exports the phone apps, and fails if they or the built web app have outgrown their budgets.
import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { filesIn, ROOT, run } from './steps.mjs';

// Hermes's compiler has no build for Linux on Arm. Plain JavaScript still shows that every import resolves.
const withBytecode = process.platform !== 'linux' || process.arch === 'x64';

// Sentry's SDK is bundled only with a DSN, and adds about 1 MB.
const ANDROID_BUDGET = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? { code: 4_400_000, whole: 5_850_000 }
  : { code: 4_000_000, whole: 4_900_000 };

/** @param {number[]} sizes */
const sum = (sizes) => sizes.reduce((total, size) => total + size, 0);

/** @param {string[]} files */
const bytesOf = (files) => sum(files.map((file) => statSync(file).size));

/** @param {'ios' | 'android'} platform */
function exportPhoneApp(platform) {
  const output = `dist/${platform}`;
  const folder = join(ROOT, 'frontend', output);
  rmSync(folder, { recursive: true, force: true });
  // With source maps, Hermes leaves its debugging tables out of the bytecode, as Android's release build does.
  const switches = withBytecode ? '--source-maps' : '--no-bytecode';
  run(`node ../scripts/expo.mjs export --platform ${platform} --output-dir ${output} ${switches}`, { cwd: 'frontend' });
  const shipped = filesIn(folder).filter((file) => !file.endsWith('.map'));
  return { code: bytesOf(shipped.filter((file) => /\.(hbc|js)$/.test(file))), whole: bytesOf(shipped) };
}

function firstScreenGzip() {
  const web = join(ROOT, 'dist/web');
  const scripts = [...readFileSync(join(web, 'index.html'), 'utf8').matchAll(/<script[^>]*\ssrc="([^"]+)"/g)];
  if (scripts.length === 0) throw new Error('dist/web/index.html loads no script.');
  return sum(scripts.map(([, src = '']) => gzipSync(readFileSync(join(web, src)), { level: 9 }).length));
}

const web = firstScreenGzip();
const [ios, android] = [exportPhoneApp('ios'), exportPhoneApp('android')];
const code = withBytecode ? 'Hermes bytecode' : 'JavaScript (no bytecode on Arm)';

const measures = [
  { name: `iOS, ${code}`, bytes: ios.code },
  { name: 'iOS, whole export', bytes: ios.whole },
  { name: `Android, ${code}`, bytes: android.code, budget: withBytecode ? ANDROID_BUDGET.code : undefined },
  { name: 'Android, whole export', bytes: android.whole, budget: withBytecode ? ANDROID_BUDGET.whole : undefined },
  { name: 'Web, scripts of the first screen, gzip', bytes: web, budget: 400_000 },
];

/** @param {number} bytes */
const inKilobytes = (bytes) => `${Math.ceil(bytes / 1000).toLocaleString('en')} kB`;

for (const { name, bytes, budget } of measures) {
  const over = budget !== undefined && bytes > budget;
  const verdict = budget ? `${over ? 'OVER' : 'within'} the budget of ${inKilobytes(budget)}` : '';
  console.log(`${name.padEnd(42)}${inKilobytes(bytes).padStart(9)}  ${verdict}`.trimEnd());
  if (over) process.exitCode = 1;
}
