import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const FIXTURES = ['termine', 'stunden', 'verordnungen'].map((name) =>
  fileURLToPath(new URL(`fixtures/${name}.csv`, import.meta.url)),
);

export const runCommand = (command, args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [command, 'facility', ...args], { env }, (error, out, err) =>
      resolve({ exit: error?.code ?? 0, out, err }),
    );
  });
