import { useEffect } from 'react';
import { useOwnChanges } from '@/hooks/use-own-changes';
import { useScrollToDay } from '@/hooks/use-scroll-to-day';
import { useSlots } from '@/hooks/use-slots';
import { t } from '@/i18n';
import { refusalApartFromSlots } from '@/schedule/action-texts';
import { type Booking, withName } from '@/schedule/bookings';
import { notesOf } from '@/schedule/history';
import { lostTime } from '@/schedule/last-seen';
import type { SlotAction } from '@/schedule/own-change';
import { useNow, useZone } from '@/stores/clock';
import { differsFromGermanTime } from '@/utils/calendar';
import { joined, shortMoment } from '@/utils/wording';
import { Card } from '../card';
import { Remark } from '../lines';
import { Screen } from '../screen';
import { FailedCard, LoadingCard, StateCard } from '../state-card';
import { Text } from '../text';
import { ChangeNote } from './change-notes';
import { ReachFacility, Refused } from './refusal';
import { SlotWeeks } from './slot-weeks';

/** A facility's cancellation notice leads straight to the replacements, so she learns the rest of it here. */
function InsteadOf({ booking, now }: { booking: Booking; now: number }) {
  const cancellation = booking.status === 'cancelled' ? lostTime(booking) : undefined;
  const when = shortMoment(cancellation?.was ?? booking.start, now);
  return (
    <>
      <Text variant="cardTitle">{withName(booking, t('offers.insteadOf', { when }))}</Text>
      {cancellation && (
        <Remark
          icon="close-circle"
          text={joined([t('rebook.cancelled', { title: cancellation.before.title }), ...notesOf(cancellation)])}
        />
      )}
    </>
  );
}

/** The screen on which she finds another slot: to move to, or as a replacement. */
export function SlotList({ booking, action }: { booking: Booking; action: SlotAction }) {
  const [now, zone] = [useNow(), useZone()];
  const { slots, failed, reload } = useSlots(booking);
  const { scrollRef, onDayView, scrollToDay } = useScrollToDay();
  const lastChange = useOwnChanges([booking])[0]?.change.state;
  // Its note stands at the top.
  useEffect(() => {
    if (lastChange) scrollToDay();
  }, [lastChange, scrollToDay]);

  function offers() {
    const refusal = refusalApartFromSlots(booking, action, now);
    if (refusal) {
      return (
        <Card>
          <Refused {...{ booking, refusal }} />
        </Card>
      );
    }
    if (!slots) return failed ? <FailedCard onRetry={reload} /> : <LoadingCard />;
    if (slots.length > 0)
      return (
        <SlotWeeks {...{ booking, action, slots, onDayView }} waiting={lastChange === 'open'} onDay={scrollToDay} />
      );
    return (
      <StateCard icon="calendar-clear-outline" title={t('refusal.no_alternative')} text={t('refusal.askFacility')}>
        <ReachFacility facility={booking.link.facility} />
      </StateCard>
    );
  }

  return (
    <Screen title={t(action === 'rebook' ? 'rebook.title' : 'actions.reschedule')} scrollRef={scrollRef}>
      <ChangeNote booking={booking} />
      <InsteadOf booking={booking} now={now} />
      {differsFromGermanTime(booking.start, zone) && <Remark icon="globe-outline" text={t('time.allGerman')} />}
      {offers()}
    </Screen>
  );
}
