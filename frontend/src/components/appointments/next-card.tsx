import { isOpen } from '@rehab-sport/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useOpenStep } from '@/hooks/use-news';
import { useRemarks } from '@/hooks/use-remarks';
import { t } from '@/i18n';
import { deadlineRemarks } from '@/schedule/action-texts';
import { type Booking, nextTogether, runningTogether, whose, withName } from '@/schedule/bookings';
import { isCallOff, type Step } from '@/schedule/last-seen';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { colours, gradients, notBelowTitle, radius, shadow, size, space } from '@/theme';
import { differsFromGermanTime, germanClock } from '@/utils/calendar';
import { openAppointment } from '@/utils/navigation';
import { headline, joined, listed, spokenMoment } from '@/utils/wording';
import { LinkCard } from '../card';
import { Chip, StatusChip, statusWord } from '../chip';
import { Remark } from '../lines';
import { Text } from '../text';
import { Touchable } from '../touchable';

export const LOST_TIMES_SHOWN = 2;
/** The letters that one line holds in the largest type. */
const HERO_LETTERS = 24;
const POSTCODE_AND_TOWN = /,\s*\d{5}\s[^,]+$/;

interface Shared {
  booking: Booking;
  /** With those of the account's other people at that session. */
  together: Booking[];
}

const namesOf = (together: Booking[]) => listed([...new Set(together.flatMap((one) => whose(one) ?? []))]);

/** With large text it is one line, which leaves the next time in view. */
function RunningCard({ booking: { id, end, title, locationName, link }, together }: Shared) {
  const { cramped } = useLayout();
  const until = t('next.nowUntil', { clock: germanClock(end) });
  const what = joined([title, locationName, link.facility.name, namesOf(together)]);
  return (
    <LinkCard label={`${until}, ${what}`} onPress={() => openAppointment(id)}>
      <Chip icon="play" label={until} fill="green" text="paper" />
      {!cramped && <Text variant="strong">{what}</Text>}
    </LinkCard>
  );
}

const Label = () => (
  <Text variant="caps" colour="amber" style={styles.label}>
    {t('next.title')}
  </Text>
);

/** She knows her facility's town. Any other address is given whole. */
const placeOf = ({ locationAddress: address, link: { facility } }: Booking) =>
  joined([facility.name, address === facility.address ? address.replace(POSTCODE_AND_TOWN, '') : address], ', ');

function Upcoming({ booking, together, now }: Shared & { now: number }) {
  const { id, start, title, locationName, status } = booking;
  const [remarksOf, { textScale }] = [useRemarks(), useLayout()];
  const when = headline(start, now);
  const zoneNote = differsFromGermanTime(start, useZone()) && t('time.german');
  const names = namesOf(together);
  const remarks = [
    ...together.flatMap((one) =>
      remarksOf(one).map(({ icon, text }) => ({ icon, text: together.length > 1 ? withName(one, text) : text })),
    ),
    ...(isOpen(status) ? deadlineRemarks(booking, now) : []),
  ];
  const facts = [when, zoneNote, names, title, locationName, placeOf(booking), !isOpen(status) && statusWord(status)];
  return (
    <Touchable
      aria-label={joined([t('next.title'), ...facts, ...remarks.map(({ text }) => text)], ', ')}
      onPress={() => openAppointment(id)}
      style={styles.body}
    >
      <View style={styles.corner} />
      <Label />
      <Text variant={notBelowTitle(when.length > HERO_LETTERS ? 'heading' : 'hero', textScale)} colour="paper">
        {when}
      </Text>
      {zoneNote && <Remark icon="globe-outline" colour="paper" text={zoneNote} />}
      {names ? <Remark icon={together.length > 1 ? 'people' : 'person'} colour="paper" text={names} /> : null}
      <Text colour="paper">
        <Text variant="cardTitle" colour="paper">
          {title}
        </Text>
        {` · ${locationName}\n${placeOf(booking)}`}
      </Text>
      {!isOpen(status) && <StatusChip status={status} />}
      {remarks.map(({ icon, text }) => (
        <Remark key={text} icon={icon} colour="amber" text={text} />
      ))}
    </Touchable>
  );
}

/** So that nobody travels in vain. It stands first, as it does in time, and so is in view at any text size. */
function LostTime({ step, now }: { step: Step; now: number }) {
  const openStep = useOpenStep();
  const lost = t(isCallOff(step) ? 'next.cancelledBefore' : 'next.movedBefore', { when: spokenMoment(step.was, now) });
  const text = withName(step.appointment, lost);
  const movedTo = !isCallOff(step) && t('next.movedTo', { when: spokenMoment(step.appointment.start, now) });
  const what = joined([step.before.title, movedTo]);
  const label = joined([text, what], ', ');
  useAnnouncement(step.seen ? undefined : label);
  return (
    <Touchable aria-label={label} onPress={() => openStep(step)} style={styles.lost}>
      <View role="alert">
        <Remark icon="alert-circle" colour="red" text={text}>
          <Text variant="small">{what}</Text>
        </Remark>
      </View>
    </Touchable>
  );
}

export function NextCard({ lost }: { lost: Step[] }) {
  const [now, bookings] = [useNow(), useBookings()];
  const together = nextTogether(bookings, now);
  const [next] = together;
  return (
    <>
      {runningTogether(bookings, now).map((running) => (
        <RunningCard key={running.booking.id} {...running} />
      ))}
      <LinearGradient colors={gradients.feature} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        {lost.slice(0, LOST_TIMES_SHOWN).map((step) => (
          <LostTime key={step.appointment.id} step={step} now={now} />
        ))}
        {lost.length > LOST_TIMES_SHOWN && (
          <View style={styles.lost}>
            <Remark icon="alert-circle" colour="red" text={t('news.more', { count: lost.length - LOST_TIMES_SHOWN })} />
          </View>
        )}
        {next ? (
          <Upcoming booking={next} together={together} now={now} />
        ) : (
          <View style={styles.body}>
            <Label />
            <Text variant="heading" colour="paper">
              {t('next.none')}
            </Text>
          </View>
        )}
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colours.ink, ...shadow },
  corner: {
    position: 'absolute',
    top: -size.corner / 2,
    right: -size.corner / 3,
    width: size.corner,
    height: size.corner,
    borderRadius: radius.round,
    backgroundColor: colours.cornerCircle,
  },
  body: { paddingHorizontal: space.gap, paddingVertical: space.small + space.hair, overflow: 'hidden' },
  label: { letterSpacing: 0.5 },
  lost: {
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    backgroundColor: colours.redWash,
  },
});
