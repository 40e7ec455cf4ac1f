import type { FastifyBaseLogger } from 'fastify';

export type Log = Pick<FastifyBaseLogger, 'warn' | 'error'>;

/** An error's message may quote an address or a row, so only its kind and place are logged. */
export function withoutContent(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  const code: unknown = Reflect.get(error, 'code');
  return { type: error.constructor.name, message: String(code ?? ''), stack: frames.slice(1).join('\n') };
}
