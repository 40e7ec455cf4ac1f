import { APP_CODE_LENGTH, normaliseAppCode } from '@rehab-sport/contract';
import { randomInt } from 'node:crypto';
import { keyedHash } from '../secrets';
import type { Services } from '../services';

// Without 0, 1, I, L and O, which are mistaken for each other on paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomAppCode = () =>
  Array.from({ length: APP_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export const hashAppCode = ({ settings }: Services, typed: string) =>
  keyedHash(settings.secret, 'app code', normaliseAppCode(typed));
