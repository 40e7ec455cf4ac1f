import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { colours, gradients, radius, shadow, size, space } from '@/theme';
import { deadlineLines } from '@/schedule/action-texts';
import { differsFromGermanTime, germanClock } from '@/utils/calendar';
import { openAppointment } from '@/utils/navigation';
import { actionsAt } from '@/schedule/actions';
import { type Booking, outlook } from '@/schedule/bookings';
import { headline, joined, spokenMoment } from '@/utils/wording';
import { LinkCard } from '../card';
import { Chip } from '../chip';
import { Remark } from '../lines';
import { Text } from '../text';
import { Touchable } from '../touchable';

const CALLED_OFF_SHOWN = 3;

function RunningCard({ booking: { id, end, title, locationName, link } }: { booking: Booking }) {
  const until = t('next.nowUntil', { clock: germanClock(end) });
  const what = joined([title, locationName, link.title]);
  return (
    <LinkCard label={`${until}, ${what}`} onPress={() => openAppointment(id)}>
      <Chip icon="play" label={until} fill="green" text="paper" />
      <Text variant="strong">{what}</Text>
    </LinkCard>
  );
}

const Label = () => (
  <Text variant="caps" colour="amber" style={styles.label}>
    {t('next.title')}
  </Text>
);

function Upcoming({ booking, now }: { booking: Booking; now: number }) {
  const { id, start, title, locationName, link } = booking;
  const when = headline(start, now);
  const zoneNote = differsFromGermanTime(start, useZone()) && t('time.german');
  const deadlines = deadlineLines(actionsAt(booking, now), now);
  const remarks = deadlines.length > 0 ? deadlines : [t('next.locked')];
  const label = joined([t('next.title'), when, zoneNote, title, locationName, link.title, ...remarks], ', ');
  return (
    <Touchable aria-label={label} onPress={() => openAppointment(id)} style={styles.body}>
      <Label />
      <Text variant="hero" colour="paper">
        {when}
      </Text>
      {zoneNote && <Remark icon="globe-outline" colour="paper" text={zoneNote} />}
      <Text colour="paper">
        <Text variant="cardTitle" colour="paper">
          {title}
        </Text>
        {` · ${locationName}\n${link.title}`}
      </Text>
      {remarks.map((text) => (
        <Remark key={text} icon={deadlines.length > 0 ? 'time-outline' : 'lock-closed'} colour="amber" text={text} />
      ))}
    </Touchable>
  );
}

/** So that nobody travels in vain. */
function CalledOff({ entries, now }: { entries: ReturnType<typeof outlook>['calledOff']; now: number }) {
  const lines = entries.slice(0, CALLED_OFF_SHOWN).map(({ booking, was }) => ({
    id: booking.id,
    text: t(booking.status === 'cancelled' ? 'next.cancelledBefore' : 'next.movedBefore', {
      when: spokenMoment(was, now),
    }),
  }));
  useAnnouncement(lines[0]?.text);
  return (
    <View aria-live="polite">
      {lines.map(({ id, text }, index) => {
        const more = index === lines.length - 1 ? entries.length - lines.length : 0;
        return (
          <Touchable key={id} onPress={() => openAppointment(id)} style={styles.calledOff}>
            <Remark
              icon="alert-circle"
              colour="red"
              text={joined([text, more > 0 && t('next.more', { count: more })], ' ')}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

export const NextCard = memo(function NextCard() {
  const now = useNow();
  const { next, running, calledOff } = outlook(useBookings(), now);
  return (
    <>
      {running.map((booking) => (
        <RunningCard key={booking.id} booking={booking} />
      ))}
      <LinearGradient colors={gradients.feature} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <View style={styles.corner} />
        {next ? (
          <Upcoming booking={next} now={now} />
        ) : (
          <View style={styles.body}>
            <Label />
            <Text variant="heading" colour="paper">
              {t('next.none')}
            </Text>
          </View>
        )}
        <CalledOff entries={calledOff} now={now} />
      </LinearGradient>
    </>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colours.ink, ...shadow },
  corner: {
    position: 'absolute',
    top: -size.corner / 3,
    right: -size.corner / 4,
    width: size.corner,
    height: size.corner,
    borderRadius: radius.round,
    backgroundColor: colours.cornerCircle,
  },
  body: { padding: space.card, gap: space.tight },
  label: { letterSpacing: 1 },
  calledOff: {
    justifyContent: 'center',
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    backgroundColor: colours.redWash,
  },
});
