// The tables of ./migrations as Kysely sees them. Instants and dates arrive as ISO strings.
import { type Kysely, sql } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { BookingTables } from './tables/bookings';
import type { DeskTables } from './tables/desk';

export type * from './tables/accounts';
export type * from './tables/bookings';
export type * from './tables/desk';

export type Tables = AccountTables & BookingTables & DeskTables;

export type Db = Kysely<Tables>;

export const iso = (instant: number) => new Date(instant).toISOString();

/** For `where(column, '=', anyOf(list))`: one parameter however long the list, so the statement is prepared once. */
export const anyOf = (values: readonly string[]) => sql<string>`any(${values})`;
