import { inGermany } from '@rehab-sport/contract';
import type { Command } from 'commander';

export const wantsJson = (command: Command) => Boolean(command.optsWithGlobals<{ json?: boolean }>().json);

/** The result goes to standard output, for programs as one line of JSON. */
export function print(command: Command, result: unknown, lines: string[]) {
  console.log(wantsJson(command) ? JSON.stringify(result) : lines.join('\n'));
}

export const showTime = (instant: string) => inGermany(Date.parse(instant)).toFormat('dd.MM.yyyy HH:mm');
