import type {
  Account,
  Link,
  Message,
  PLATFORMS,
  Prefs,
  Programme,
  Redemption,
  ServerConfig,
} from '@rehab-sport/contract';
import { bearer } from '@/stores/session';
import { get, one, post, send } from './request';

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

export const notifications = {
  getPrefs: () => get<Prefs>('/prefs'),
  setPrefs: (prefs: Prefs) => send<Prefs>('put', '/prefs', { data: prefs }),
  registerDevice: (token: string, platform: (typeof PLATFORMS)[number]) => post('/devices', { token, platform }),
};
