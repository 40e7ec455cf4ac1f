import type { SessionTokens } from './accounts/session-tokens';
import type { Db } from './db/tables';
import type { Log } from './log';
import type { Settings } from './settings';

export interface Services {
  db: Db;
  settings: Settings;
  tokens: SessionTokens;
  log: Log;
  /** Time is passed in, so that tests can stand on any instant. */
  now(): number;
}
