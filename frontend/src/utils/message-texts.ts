import type { ShownMessage } from '@/hooks/use-messages';
import { t } from '@/i18n';
import { joined, spokenMoment } from './wording';

/** "For Werner · Reha am Park · today, 10:00" */
export const originText = ({ whose, facility, sent }: ShownMessage, now: number) =>
  joined([whose && t('messages.for', { name: whose }), facility.name, spokenMoment(sent, now)]);
