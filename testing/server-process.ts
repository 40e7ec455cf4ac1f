import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';

export const COMMAND = fileURLToPath(new URL('../dist/server/main.js', import.meta.url));
export const OPERATOR_KEY = 'operator-key-for-tests-0123456789';
export const SECRETS = { SECRET: 'secret-for-tests-0123456789-abcdefg', OPERATOR_KEY };

/** Starts a Node program that prints "running at URL" when it is ready. */
export async function startProcess(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: String(await freePort()), ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    function read(chunk: Buffer) {
      output += chunk;
      const address = /running at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('close', () => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** The built server, as an operator runs it. */
export const startServerProcess = (env: Record<string, string>, command = COMMAND) =>
  startProcess([command, 'serve'], { ...SECRETS, ...env });
