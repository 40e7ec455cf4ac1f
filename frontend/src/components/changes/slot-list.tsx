import type { Slot } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSlots } from '@/hooks/use-slots';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { useView } from '@/stores/view';
import { space } from '@/theme';
import { refusalText } from '@/schedule/action-texts';
import { differsFromGermanTime, germanDay } from '@/utils/calendar';
import { actionsAt } from '@/schedule/actions';
import { type Booking } from '@/schedule/bookings';
import { joined, longDay, longMoment, shortMoment } from '@/utils/wording';
import { TimeRow } from '../appointments/time-row';
import { Button } from '../button';
import { Card } from '../card';
import { Remark } from '../lines';
import { Notice } from '../notice';
import { Ground, Header, useColumnStyle } from '../screen';
import { FailedCard, LoadingCard, StateCard } from '../state-card';
import { Text } from '../text';
import { CallFacility, Refusal } from './refusal';

/** The list opens this many slots before the original time, and goes further back in larger steps. */
const EARLIER_AT_FIRST = 2;
const EARLIER_STEP = 10;

const startOf = ({ startsAt }: Slot) => Date.parse(startsAt);

function SlotRow({
  slot,
  previous,
  appointmentId,
  now,
}: {
  slot: Slot;
  previous: Slot | undefined;
  appointmentId: string;
  now: number;
}) {
  const day = germanDay(startOf(slot));
  const free = t('move.free', { count: slot.freePlaces });
  function choose() {
    useView.setState({ chosenSlot: slot, slotLostFor: undefined });
    router.navigate({ pathname: '/appointment/[id]/confirm-move', params: { id: appointmentId } });
  }
  return (
    <View style={styles.group}>
      {(!previous || germanDay(startOf(previous)) !== day) && (
        <Text variant="cardTitle" level={2}>
          {longDay(day, now)}
        </Text>
      )}
      <TimeRow
        start={startOf(slot)}
        end={Date.parse(slot.endsAt)}
        now={now}
        title={slot.title}
        subtitle={joined([slot.trainerName, slot.locationName])}
        spoken={[free]}
        onPress={choose}
      >
        <Text variant="strong" colour="deepTeal">
          {free}
        </Text>
      </TimeRow>
    </View>
  );
}

export function SlotList({ booking }: { booking: Booking }) {
  const [now, zone] = [useNow(), useZone()];
  const { slots, failed, retry } = useSlots(booking);
  const [earlier, setEarlier] = useState(EARLIER_AT_FIRST);
  const slotLost = useView(({ slotLostFor }) => slotLostFor === booking.id);
  const actions = actionsAt(booking, now);
  // Whether there is an alternative, the fresh list knows best.
  const refusal =
    actions.reschedule.reason === 'no_alternative' ? undefined : refusalText(booking, actions, 'reschedule', now);

  const { shown, hasEarlier } = useMemo(() => {
    const coming = slots?.filter((slot) => startOf(slot) > now) ?? [];
    const first = Math.max(coming.filter((slot) => startOf(slot) < booking.start).length - earlier, 0);
    return { shown: coming.slice(first), hasEarlier: first > 0 };
  }, [slots, now, booking.start, earlier]);

  function whyEmpty() {
    const call = <CallFacility facility={booking.link.facility} />;
    if (refusal) {
      return (
        <Card>
          <Refusal {...refusal} />
          {call}
        </Card>
      );
    }
    if (!slots) return failed ? <FailedCard onRetry={retry} /> : <LoadingCard />;
    return (
      <StateCard icon="calendar-clear-outline" title={t('refusal.noAlternative')} text={t('refusal.askFacility')}>
        {call}
      </StateCard>
    );
  }

  const column = useColumnStyle();
  return (
    <Ground>
      {slotLost && (
        <View style={[column, styles.pinned]}>
          <Notice
            tone="warning"
            title={t('move.taken')}
            text={t('move.stands', { when: longMoment(booking.start, now) })}
          />
        </View>
      )}
      <FlatList
        data={refusal ? [] : shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SlotRow slot={item} previous={shown[index - 1]} appointmentId={booking.id} now={now} />
        )}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={[column, styles.list]}
        ListEmptyComponent={whyEmpty()}
        ListHeaderComponent={
          <View style={styles.group}>
            <Header title={t('actions.reschedule')} />
            <Text variant="cardTitle">{t('move.insteadOf', { when: shortMoment(booking.start, now) })}</Text>
            {differsFromGermanTime(booking.start, zone) && <Remark icon="globe-outline" text={t('time.allGerman')} />}
            {hasEarlier && !refusal && (
              <Button
                kind="outline"
                icon="arrow-up"
                label={t('move.earlier')}
                onPress={() => setEarlier(earlier + EARLIER_STEP)}
              />
            )}
          </View>
        }
      />
    </Ground>
  );
}

const styles = StyleSheet.create({
  // Spacing is inside the rows, where the list can measure it.
  list: { gap: 0 },
  group: { gap: space.small, paddingBottom: space.gap },
  pinned: { paddingBottom: space.tight },
});
