import type { Slot } from '@rehab-sport/contract';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { type Booking, whose } from '@/schedule/bookings';
import { elsewhereText, timesOf } from '@/schedule/offers';
import { useNow, useZone } from '@/stores/clock';
import { colours, radius, size, space } from '@/theme';
import { differsFromGermanTime, germanClock } from '@/utils/calendar';
import { joined, longMoment } from '@/utils/wording';
import { Remark } from '../lines';
import { Text } from '../text';

type Props = PropsWithChildren<{ label: string; start: number; end: number; details: string[]; isNew?: boolean }>;

function TimeBox({ label, start, end, details, isNew, children }: Props) {
  const [now, zone] = [useNow(), useZone()];
  return (
    <View accessible style={[styles.box, isNew && styles.isNew]}>
      {label ? (
        <Text variant="strong" colour="muted">
          {label}
        </Text>
      ) : null}
      <Text variant={isNew ? 'heading' : 'cardTitle'}>
        {joined([longMoment(start, now), differsFromGermanTime(start, zone) && t('time.german')])}
      </Text>
      <Text colour="muted">{joined([t('actions.until', { when: germanClock(end) }), ...details])}</Text>
      {children}
    </View>
  );
}

export const AppointmentBox = ({ booking, label }: { booking: Booking; label?: string }) => (
  <TimeBox
    label={joined([whose(booking), label])}
    start={booking.start}
    end={booking.end}
    details={[booking.title, booking.trainerName, booking.locationName, booking.link.facility.name]}
  />
);

/** The slot that `booking` would take. */
export function SlotBox({ slot, booking, label }: { slot: Slot; booking: Booking; label?: string }) {
  const elsewhere = elsewhereText(slot, booking);
  return (
    <TimeBox
      isNew
      label={label ?? whose(booking) ?? ''}
      {...timesOf(slot)}
      details={[slot.title, slot.trainerName, slot.locationName]}
    >
      {elsewhere && <Remark icon="location" text={elsewhere} />}
    </TimeBox>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
    backgroundColor: colours.well,
  },
  isNew: { backgroundColor: colours.paper, borderWidth: size.line, borderColor: colours.deepTeal },
});
