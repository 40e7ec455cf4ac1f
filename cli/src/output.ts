import { type CancelReason, inGermany, type Slot } from '@rehab-sport/contract';
import type { Command } from 'commander';

export const wantsJson = (command: Command) => Boolean(command.optsWithGlobals<{ json?: boolean }>().json);

/** The result goes to standard output, for programs as one line of JSON. */
export function print(command: Command, result: unknown, lines: string[]) {
  console.log(wantsJson(command) ? JSON.stringify(result) : lines.join('\n'));
}

const shownAs = (format: string) => (instant: string) =>
  inGermany(Date.parse(instant)).toFormat(format, { locale: 'en' });
export const showTime = shownAs('dd.MM.yyyy HH:mm');
export const showClock = shownAs('HH:mm');
export const showDay = shownAs('cccc, dd.MM.yyyy');

export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const LISTED = 50;

/** A heading with its entries below it, or nothing where there are none. */
export function section(heading: string, entries: string[]) {
  if (entries.length === 0) return [];
  const rest = entries.length > LISTED ? [`  ... and ${entries.length - LISTED} more (--json lists all)`] : [];
  return [`${heading}:`, ...entries.slice(0, LISTED).map((entry) => `  ${entry}`), ...rest];
}

export const showReason = (reason: CancelReason | null) => (reason ? ` (${reason.replace('_', ' ')})` : '');

export const showDetails = ({
  title,
  trainerName,
  locationName,
}: Pick<Slot, 'title' | 'trainerName' | 'locationName'>) => `${title}, ${trainerName}, ${locationName}`;

export const showCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;
