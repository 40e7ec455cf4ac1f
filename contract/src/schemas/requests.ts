// What the participant's app sends.
import { z } from 'zod';
import {
  APP_CODE_LENGTH,
  isAppCode,
  isEmail,
  LINK_LABEL_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '../inputs';
import { PLATFORMS } from '../vocabulary';
import { cursor, instant, line } from './fields';
import { prefs } from './replies';

const email = z.string().trim().toLowerCase().refine(isEmail, 'must be an e-mail address');
const password = z.string().min(1).max(PASSWORD_MAX_LENGTH);
const newPassword = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);
const token = z.string().min(1).max(200);

export const signUpBody = z.object({ email, password: newPassword, consent: z.literal(true) });
export const signInBody = z.object({
  email,
  password,
  recheck: z.boolean().optional().describe('Only asks whether the address is confirmed by now, and causes no mail'),
});
export const emailBody = z.object({ email });
export const verifyBody = z.object({ token });
export const resetBody = z.object({ token, password: newPassword });
export const deleteAccountBody = z.object({ password });

export const redeemBody = z.object({
  code: z.string().max(50).refine(isAppCode, `must be ${APP_CODE_LENGTH} letters or digits`),
});
export const linkLabelBody = z.object({ label: line(LINK_LABEL_MAX_LENGTH).nullable() });

export const idParams = z.object({ id: z.guid() });
export const periodQuery = z.object({ from: instant.optional(), to: instant.optional() });

export const messagesQuery = z.object({ cursor });

export const prefsPatch = z.strictObject(prefs.shape).partial();
export const deviceBody = z.object({ token: line(600), platform: z.enum(PLATFORMS) });
