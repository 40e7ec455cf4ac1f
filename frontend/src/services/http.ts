import type { ErrorReply } from '@rehab-sport/contract';
import { type AxiosError, create } from 'axios';
import { language } from '@/i18n';
import { serverAddress } from '@/platform/server-address';
import { askNetwork, useConnection } from '@/stores/connection';
import { bearer, loseSession, useSession } from '@/stores/session';
import { RequestFailure } from './failure';

const TIMEOUT_MS = 10_000;

export const http = create({
  baseURL: `${serverAddress}/api`,
  timeout: TIMEOUT_MS,
  headers: { 'Accept-Language': language },
});

http.interceptors.request.use(async (request) => {
  const { token } = useSession.getState();
  if (!useConnection.getState().hasNetwork && !(await askNetwork())) throw new RequestFailure('offline');
  if (token) request.headers.Authorization ??= bearer(token);
  return request;
});

http.interceptors.response.use(
  (response) => {
    // A hotel's Wi-Fi sign-in page is no answer from our server.
    if (typeof response.data === 'string' && response.data !== '') throw new RequestFailure('no_reply');
    return response;
  },
  (error: AxiosError<Partial<ErrorReply> | undefined> | RequestFailure) => {
    if (error instanceof RequestFailure) throw error;
    const { code, message, retryAfterSeconds } = error.response?.data ?? {};
    if (!code || code === 'unavailable') throw new RequestFailure('no_reply');
    // Only our server's own word about the current token ends a sign-in.
    if (code === 'session_expired' && error.config?.headers.Authorization === bearer(useSession.getState().token))
      loseSession();
    throw new RequestFailure(code, message, retryAfterSeconds);
  },
);
