import { inGermany } from '@rehab-sport/contract';
import type { Command } from 'commander';

export const wantsJson = (command: Command) => Boolean(command.optsWithGlobals<{ json?: boolean }>().json);

/** The result goes to standard output, for programs as one line of JSON. */
export function print(command: Command, result: unknown, lines: string[]) {
  console.log(wantsJson(command) ? JSON.stringify(result) : lines.join('\n'));
}

export const showTime = (instant: string) => inGermany(Date.parse(instant)).toFormat('dd.MM.yyyy HH:mm');

export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const LISTED = 50;

/** A heading with its entries below it, or nothing where there are none. */
export function section(heading: string, entries: string[]) {
  if (entries.length === 0) return [];
  const rest = entries.length > LISTED ? [`  ... and ${entries.length - LISTED} more (--json lists all)`] : [];
  return [`${heading}:`, ...entries.slice(0, LISTED).map((entry) => `  ${entry}`), ...rest];
}
