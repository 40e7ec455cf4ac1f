import type {
  Account,
  Appointment,
  AppointmentList,
  CancelReason,
  Link,
  Message,
  PLATFORMS,
  Prefs,
  Programme,
  Redemption,
  ServerConfig,
  Slot,
} from '@rehab-sport/contract';
import type { AxiosRequestConfig } from 'axios';
import { loadHttp } from '@/platform/later-parts';
import { bearer } from '@/stores/session';
import { RequestFailure } from './failure';

async function send<Reply = void>(method: string, url: string, request?: AxiosRequestConfig) {
  const { http } = await loadHttp().catch(() => Promise.reject(new RequestFailure('offline')));
  return (await http.request<Reply>({ method, url, ...request })).data;
}

const get = <Reply>(path: string, params?: object) => send<Reply>('get', path, { params });
const post = <Reply = void>(path: string, data: object = {}) => send<Reply>('post', path, { data });
const one = (kind: string, id: string) => `/${kind}/${encodeURIComponent(id)}`;

const signIn = async (email: string, password: string) =>
  (await post<{ token: string }>('/auth/sign-in', { email, password })).token;

export const accounts = {
  signUp: (email: string, password: string) => post('/auth/sign-up', { email, password, consent: true }),
  signIn,
  /** An unverified account gets no token, so checking is signing in. */
  checkVerified: signIn,
  resendVerification: (email: string) => post('/auth/resend', { email }),
  requestReset: (email: string) => post('/auth/request-reset', { email }),
  renew: async () => (await post<{ token: string }>('/auth/renew')).token,
  signOut: async (token: string) =>
    void (await send('post', '/auth/sign-out', { data: {}, headers: { Authorization: bearer(token) } })),
  getAccount: () => get<Account>('/account'),
  exportData: () => get<object>('/account/export'),
  deleteAccount: (password: string) => post('/account/delete', { password }),
  getConfig: () => get<ServerConfig>('/config'),
};

export const facilities = {
  redeemCode: (code: string) => post<Redemption>('/links', { code }),
  listLinks: async () => (await get<{ links: Link[] }>('/links')).links,
  nameLink: (id: string, label: string | null) => send('patch', one('links', id), { data: { label } }),
  removeLink: (id: string) => send('delete', one('links', id)),
  listProgrammes: async () => (await get<{ programmes: Programme[] }>('/programmes')).programmes,
  listMessages: async () => (await get<{ messages: Message[] }>('/messages')).messages,
  markRead: (id: string) => post(`${one('messages', id)}/read`),
};

export const schedule = {
  listAppointments: (from?: string, to?: string) => get<AppointmentList>('/appointments', { from, to }),
  getAppointment: (id: string) => get<Appointment>(one('appointments', id)),
  listSlots: async (id: string) => (await get<{ slots: Slot[] }>(`${one('appointments', id)}/slots`)).slots,
  reschedule: (id: string, slotId: string, shown: { version: number; startsAt: string }) =>
    post<Appointment>(`${one('appointments', id)}/reschedule`, { slotId, ...shown }),
  cancel: (id: string, reason: CancelReason | undefined, shown: { version: number }) =>
    post<Appointment>(`${one('appointments', id)}/cancel`, { reason, ...shown }),
};

export const notifications = {
  getPrefs: () => get<Prefs>('/prefs'),
  setPrefs: (prefs: Prefs) => send<Prefs>('put', '/prefs', { data: prefs }),
  registerDevice: (token: string, platform: (typeof PLATFORMS)[number]) => post('/devices', { token, platform }),
};
