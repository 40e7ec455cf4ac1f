import pg from 'pg';

export const EVENT_CHANNEL = 'rehab_events';

export interface Listener {
  onEvent(payload: string): void;
  /** Listening began again after a gap, in which events may have been missed. */
  onResumed(): void;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
  pool: pg.Pool;
  /** For migrations, which take as long as they take. */
  withoutTimeLimits(work: (pool: pg.Pool) => Promise<void>): Promise<void>;
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
}

export const isoTypes = new pg.TypeOverrides();
isoTypes.setTypeParser(pg.types.builtins.DATE, (text) => text);
isoTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
