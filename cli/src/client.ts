import type { ErrorReply } from '@rehab-sport/contract';
import type { ListedAppointment, ListedProgramme, ListedSlot, RecordKind } from '@rehab-sport/contract/schemas';
import { Failure } from './failure';

const DEFAULT_URL = 'http://127.0.0.1:8001';

export async function call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
  const key = process.env.REHAB_KEY?.trim();
  const base = (process.env.REHAB_URL?.trim() || DEFAULT_URL).replace(/(\/api)?\/?$/, '');
  if (!key || !/^[ -~]+$/.test(key))
    throw new Failure('usage', "Set REHAB_KEY to the facility's key (the operator key for `create`).");
  if (!/^https?:\/\//.test(base)) throw new Failure('usage', 'REHAB_URL must start with https:// or http://');

  let reply: unknown;
  let response: Response;
  try {
    response = await fetch(`${base}/api${path}`, {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    reply = response.status === 204 ? undefined : await response.json();
  } catch {
    throw new Failure('unreachable', `No answer from the server at ${base}. Check REHAB_URL.`);
  }
  if (response.ok) return reply as Reply;
  const { code, message, problems } = reply as ErrorReply;
  throw new Failure(
    response.status >= 500 ? 'unreachable' : code,
    response.status === 401 ? `REHAB_KEY: ${message}` : message,
    problems,
  );
}

export interface Listed {
  programmes: ListedProgramme;
  slots: ListedSlot;
  appointments: ListedAppointment;
}

export async function listAll<Kind extends RecordKind>(kind: Kind, filter: { from?: string; ref?: string } = {}) {
  const rows: Listed[Kind][] = [];
  let after: string | null = null;
  do {
    const query: URLSearchParams = new URLSearchParams(after === null ? filter : { ...filter, after });
    const page = await call<Record<Kind, Listed[Kind][]> & { next: string | null }>(
      'GET',
      `/facility/${kind}?${query}`,
    );
    rows.push(...page[kind]);
    after = page.next;
  } while (after !== null);
  return rows;
}
