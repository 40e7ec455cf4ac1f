import type { ErrorReply } from '@rehab-sport/contract';
import type {
  AppointmentPageQuery,
  ListedAppointment,
  ListedProgramme,
  ListedSlot,
  RecordKind,
  RecordsOutcome,
  RecordsQuery,
} from '@rehab-sport/contract/schemas';
import { Failure } from './failure';
import { brokenOff, foreignReply, unsure } from './no-answer';

const DEFAULT_URL = 'http://127.0.0.1:8001';

function readAccess() {
  const key = process.env.REHAB_KEY?.trim();
  const base = (process.env.REHAB_URL?.trim() || DEFAULT_URL).replace(/(\/api)?\/?$/, '');
  if (!key || !/^[ -~]+$/.test(key))
    throw new Failure('usage', "Set REHAB_KEY to the facility's key (the operator key for `create`).");
  if (!/^https?:\/\//.test(base)) throw new Failure('usage', 'REHAB_URL must start with https:// or http://');
  return { key, base };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `ifUnsure` says what to do if a write gets no answer. It is needed where sending it again would act twice. */
export async function call<Reply>(
  method: string,
  path: string,
  body?: unknown,
  ifUnsure = 'Sending it again is safe.',
): Promise<Reply> {
  const { key, base } = readAccess();
  const onlyReads = method === 'GET' || path.includes('dryRun=true');
  const attempt = { base, ifUnsure: onlyReads ? undefined : ifUnsure };

  let response: Response;
  let reply: unknown;
  try {
    response = await fetch(`${base}/api${path}`, {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    reply = parseJson(await response.text());
  } catch (error) {
    throw brokenOff(attempt, error);
  }
  const { ok, status } = response;
  if (status === 204 || (ok && reply)) return reply as Reply;

  const { code, message, problems } = (reply ?? {}) as Partial<ErrorReply>;
  if (typeof code !== 'string' || typeof message !== 'string') throw foreignReply(attempt, status);
  if (code === 'facility_busy') throw new Failure('unreachable', message);
  if (status >= 500) throw unsure(attempt, message);
  throw new Failure(code, status === 401 ? `REHAB_KEY: ${message}` : message, problems);
}

/** The server's clock decides what has started, not that of the desk's computer. */
export const serverNow = async () =>
  Date.parse((await call<{ serverTime: string }>('GET', '/facility/time')).serverTime);

export const putRecords = (records: object, { dryRun = false, ifCurrent = false }: RecordsQuery) =>
  call<RecordsOutcome>('PUT', `/facility/records?dryRun=${dryRun}&ifCurrent=${ifCurrent}`, records);

export interface Listed {
  programmes: ListedProgramme;
  slots: ListedSlot;
  appointments: ListedAppointment;
}

type Filter = Omit<AppointmentPageQuery, 'after'>;

export async function* listPages<Kind extends RecordKind>(kind: Kind, filter: Filter = {}) {
  let after: string | null = null;
  do {
    const query: URLSearchParams = new URLSearchParams(after === null ? filter : { ...filter, after });
    const page = await call<Record<Kind, Listed[Kind][]> & { next: string | null }>(
      'GET',
      `/facility/${kind}?${query}`,
    );
    const rows: Listed[Kind][] = page[kind];
    yield rows;
    after = page.next;
  } while (after !== null);
}

export async function listAll<Kind extends RecordKind>(kind: Kind, filter: Filter = {}) {
  const rows: Listed[Kind][] = [];
  for await (const page of listPages(kind, filter)) rows.push(...page);
  return rows;
}
