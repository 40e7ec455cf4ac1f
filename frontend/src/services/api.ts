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
import { bearer, http } from './http';

const get = async <Reply>(path: string, params?: object) => (await http.get<Reply>(path, { params })).data;
const post = async <Reply = void>(path: string, body: object = {}) => (await http.post<Reply>(path, body)).data;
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
    void (await http.post('/auth/sign-out', {}, { headers: { Authorization: bearer(token) } })),
  getAccount: () => get<Account>('/account'),
  exportData: () => get<object>('/account/export'),
  deleteAccount: (password: string) => post('/account/delete', { password }),
  getConfig: () => get<ServerConfig>('/config'),
};

export const facilities = {
  redeemCode: (code: string) => post<Redemption>('/links', { code }),
  listLinks: async () => (await get<{ links: Link[] }>('/links')).links,
  nameLink: async (id: string, label: string | null) => void (await http.patch(one('links', id), { label })),
  removeLink: async (id: string) => void (await http.delete(one('links', id))),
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
  setPrefs: async (prefs: Prefs) => (await http.put<Prefs>('/prefs', prefs)).data,
  registerDevice: (token: string, platform: (typeof PLATFORMS)[number]) => post('/devices', { token, platform }),
};
