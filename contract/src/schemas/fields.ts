import { z } from 'zod';

/** PostgreSQL stores neither NUL nor half a surrogate pair, and the other control characters are never meant. */
const ONE_LINE = /^[^\p{Cc}\p{Cs}]*$/u;
const MANY_LINES = /^(?:[^\p{Cc}\p{Cs}]|[\n\r\t])*$/u;

export const line = (maxLength: number) =>
  z.string().trim().min(1).max(maxLength).regex(ONE_LINE, 'must be one line of plain text');

export const paragraphs = (maxLength: number) =>
  z.string().trim().min(1).max(maxLength).regex(MANY_LINES, 'must be plain text');

export const ref = line(100);

export const cursor = line(8000).optional().describe('From an earlier list, to get only what changed since');

/** What a spreadsheet leaves of a number. Two that agree in this are taken for spellings of the same. */
export const withoutLeadingZeros = (text: string) => text.replace(/^0+/, '');

export const count = (min: number, max: number) => z.int().min(min).max(max);

export const version = count(1, 2_000_000_000);

const inThisCentury = [(value: string) => value.startsWith('20'), 'must be in the years 2000 to 2099'] as const;

export const date = z.iso.date().refine(...inThisCentury);

/** Comes out in UTC, the one form that compares as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'must be a date and time with an offset, such as 2027-06-08T10:00:00+02:00' })
  .refine(...inThisCentury)
  .transform((value) => new Date(value).toISOString());

const isBlank = (value: unknown) => value === null || (typeof value === 'string' && value.trim() === '');

export const unlessBlank = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional()).optional();
