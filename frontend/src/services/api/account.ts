import type {
  Account,
  CalendarSubscription,
  LinkList,
  MessageList,
  PLATFORMS,
  Prefs,
  Programme,
  Redemption,
  ServerConfig,
} from '@rehab-sport/contract';
import { bearer } from '@/stores/session';
import { get, one, post, send } from './request';

const getToken = async (path: string, body?: object) => (await post<{ token: string }>(path, body)).token;

export const accounts = {
  signUp: (email: string, password: string) => post('/auth/sign-up', { email, password, consent: true }),
  signIn: (email: string, password: string) => getToken('/auth/sign-in', { email, password }),
  /** An unverified account gets no token, so checking is signing in. */
  checkVerified: (email: string, password: string) => getToken('/auth/sign-in', { email, password, recheck: true }),
  resendVerification: (email: string) => post('/auth/resend', { email }),
  requestReset: (email: string) => post('/auth/request-reset', { email }),
  renew: () => getToken('/auth/renew'),
  signOut: async (token: string) =>
    void (await send('post', '/auth/sign-out', { data: {}, headers: { Authorization: bearer(token) } })),
  getAccount: () => get<Account>('/account'),
  exportData: () => get<object>('/account/export'),
  deleteAccount: (password: string) => post('/account/delete', { password }),
  startCalendar: async () => (await post<CalendarSubscription>('/calendar')).url,
  endCalendar: () => send('delete', '/calendar'),
  getConfig: () => get<ServerConfig>('/config'),
};

export const facilities = {
  redeemCode: (code: string) => post<Redemption>('/links', { code }),
  listLinks: () => get<LinkList>('/links'),
  nameLink: (id: string, label: string | null) => send('patch', one('links', id), { data: { label } }),
  removeLink: (id: string) => send('delete', one('links', id)),
  closeEndedLink: (id: string) => send('delete', one('links/ended', id)),
  listProgrammes: () => get<{ programmes: Programme[] }>('/programmes'),
  listMessages: (cursor?: string) => get<MessageList>('/messages', { cursor }),
  markRead: (id: string) => post(`${one('messages', id)}/read`),
};

export const notifications = {
  getPrefs: () => get<Prefs>('/prefs'),
  setPrefs: (change: Partial<Prefs>) => send<Prefs>('patch', '/prefs', { data: change }),
  registerDevice: (token: string, platform: (typeof PLATFORMS)[number]) => post('/devices', { token, platform }),
};
