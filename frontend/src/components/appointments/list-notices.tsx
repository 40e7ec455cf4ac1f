import type { EndedLink } from '@rehab-sport/contract';
import { router, useFocusEffect } from 'expo-router';
import { useOpenStep } from '@/hooks/use-news';
import { useProgrammes } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { withName } from '@/schedule/bookings';
import { runningOut } from '@/schedule/coverage';
import { newsHeadline } from '@/schedule/history';
import type { Step } from '@/schedule/last-seen';
import { closeEndedLink } from '@/services/marks';
import { useNow } from '@/stores/clock';
import { closeNotice, useClosedNotices, useEndedLinks, useLinks } from '@/stores/synced';
import { useView } from '@/stores/view';
import { typeText } from '@/utils/programme-texts';
import { joined } from '@/utils/wording';
import { Button } from '../button';
import { dial } from '../changes/refusal';
import { Notice, NoticeLine } from '../notice';
import { holdTaps } from '../tap-guard';

const dismissReport = () => useView.setState({ report: undefined });
const dismissReportOnLeaving = () => dismissReport;

/** The outcome of what she just did on another screen. */
export function Report() {
  const report = useView((view) => view.report);
  useFocusEffect(dismissReportOnLeaving);
  return report ? <Notice {...report} onClose={dismissReport} /> : null;
}

function openAllChanges() {
  // A second tap might land on "All seen".
  holdTaps();
  router.navigate('/changes');
}

/** Names the weightiest unseen change, and leads to it, or to the list if there are more. */
export function NewsNotice({ first, more }: { first: Step; more: number }) {
  const [now, openStep] = [useNow(), useOpenStep()];
  return (
    <NoticeLine
      icon="notifications"
      text={newsHeadline(first, now)}
      more={joined([first.before.title, more > 0 && t('news.more', { count: more })])}
      onPress={() => (more > 0 ? openAllChanges() : openStep(first))}
    />
  );
}

function EndedLinkNotice({ ended, needsName }: { ended: EndedLink; needsName: boolean }) {
  const { id, label, participantRef, facility } = ended;
  const phone = facility.phonePublic;
  const name = label ?? (needsName && participantRef && t('week.participantNumber', { ref: participantRef }));
  const bookings = t(participantRef === null ? 'ended.erased' : 'ended.mayStand');
  return (
    <Notice
      tone="warning"
      title={joined([name, t('ended.title', { facility: facility.name })])}
      text={`${bookings} ${phone ? t('ended.call', { phone }) : t('ended.ask')}`}
      action={phone && <Button kind="outline" icon="call" label={t('actions.call')} onPress={() => dial(phone)} />}
      onClose={() => closeEndedLink(id)}
    />
  );
}

export function EndedLinkNotices() {
  const [endedLinks, links] = [useEndedLinks(), useLinks()];
  const sharesFacility = ({ id, facility }: EndedLink) =>
    [...links, ...endedLinks].some((other) => other.id !== id && other.facility.id === facility.id);
  return endedLinks.map((ended) => <EndedLinkNotice key={ended.id} ended={ended} needsName={sharesFacility(ended)} />);
}

const expiryKey = ({ id }: { id: string }) => `expiry ${id}`;

/** One at a time: closing it brings the next prescription's. */
export function ExpiryLine() {
  const [programmes, closed] = [useProgrammes(), useClosedNotices()];
  const programme = runningOut(programmes).find((candidate) => !closed.includes(expiryKey(candidate)));
  if (!programme) return null;
  const { id, link, lowOnDays, daysLeft, remaining } = programme;
  const days = daysLeft === 0 ? t('expiry.today') : t('expiry.days', { count: daysLeft });
  return (
    <NoticeLine
      icon="hourglass-outline"
      text={withName(programme, lowOnDays ? days : t('expiry.units', { count: remaining ?? 0 }))}
      more={joined([typeText(programme), link.facility.name])}
      onPress={() => router.navigate({ pathname: '/programme/[id]', params: { id } })}
      onClose={() => closeNotice(expiryKey(programme))}
    />
  );
}
