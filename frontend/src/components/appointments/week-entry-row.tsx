import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { type Booking, isRunning, whose } from '@/schedule/bookings';
import { isCallOff, type Step } from '@/schedule/last-seen';
import { colours, radius, space } from '@/theme';
import { germanClock } from '@/utils/calendar';
import { openAppointment } from '@/utils/navigation';
import { joined, shortMoment } from '@/utils/wording';
import { StatusChip, statusWord } from '../chip';
import { Remark, type RemarkProps } from '../lines';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { TimeRow } from './time-row';

/** At the time and under the title that she knew. */
export function PointerRow({ step, now }: { step: Step; now: number }) {
  const { appointment, kind, was, before } = step;
  return (
    <Touchable onPress={() => openAppointment(appointment.id)} style={styles.pointer}>
      <Text>{joined([germanClock(was), before.title, whose(appointment)])}</Text>
      {isCallOff(step) ? (
        <Remark icon="close-circle" text={t(kind === 'removed' ? 'week.removed' : 'status.cancelled')} />
      ) : (
        <Remark icon="arrow-redo" text={t('week.movedTo', { when: shortMoment(appointment.start, now) })} />
      )}
    </Touchable>
  );
}

interface Props {
  booking: Booking;
  now: number;
  overlaps: boolean;
  /** The facility has changed it since she last looked. */
  unseen: boolean;
  remarks: RemarkProps[];
}

export function BookingRow({ booking, now, overlaps, unseen, remarks }: Props) {
  const { id, start, end, title, status, link } = booking;
  const lines: RemarkProps[] = [];
  if (isRunning(booking, now)) lines.push({ icon: 'play', colour: 'green', text: t('next.now') });
  if (unseen) lines.push({ icon: 'notifications', text: t('week.changed') });
  lines.push(...remarks);
  if (overlaps) lines.push({ icon: 'warning', colour: 'red', text: t('week.overlaps') });
  return (
    <TimeRow
      {...{ start, end, now, title }}
      subtitle={link.title}
      aside={<StatusChip status={status} />}
      spoken={[statusWord(status), ...lines.map(({ text }) => text)]}
      struck={status === 'cancelled'}
      highlighted={unseen}
      onPress={() => openAppointment(id)}
    >
      {lines.map((line) => (
        <Remark key={line.text} {...line} />
      ))}
    </TimeRow>
  );
}

const styles = StyleSheet.create({
  pointer: {
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    backgroundColor: colours.tealWash,
  },
});
