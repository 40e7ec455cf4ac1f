// Fails if a default `expo export` has outgrown its budget, which is about 10% over its size when the budget was set.
import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn, ROOT, run } from './steps.mjs';

const BUDGET_KB = { ios: 8300, android: 8300, web: 5150 };

// The budgets are for a build without crash reports.
delete process.env.EXPO_PUBLIC_SENTRY_DSN;

// Hermes's compiler has no build for Linux on Arm. Plain JavaScript still shows that every import resolves.
const switches = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

for (const [platform, budget] of Object.entries(BUDGET_KB)) {
  const output = `dist/measured-${platform}`;
  const folder = join(ROOT, 'frontend', output);
  run(`node ../scripts/expo.mjs export --platform ${platform} --output-dir ${output} ${switches}`, { cwd: 'frontend' });
  const size = Math.ceil(filesIn(folder).reduce((bytes, file) => bytes + statSync(file).size, 0) / 1000);
  rmSync(folder, { recursive: true });

  console.log(`${platform}: ${size} kB, ${size > budget ? 'OVER' : 'within'} its budget of ${budget} kB`);
  if (size > budget) process.exitCode = 1;
}
