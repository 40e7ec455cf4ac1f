import type { ShownMessage } from '@/hooks/use-messages';
import { t } from '@/i18n';
import { joined, listed, spokenMoment } from './wording';

/** "For Werner · Reha am Park · today, 10:00" */
export const originText = ({ names, facility, sent }: ShownMessage, now: number) =>
  joined([names.length > 0 && t('messages.for', { name: listed(names) }), facility.name, spokenMoment(sent, now)]);
