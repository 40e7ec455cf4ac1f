import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { colours, radius, space } from '@/theme';
import { germanClock } from '@/utils/calendar';
import { openAppointment } from '@/utils/navigation';
import { isRunning } from '@/schedule/bookings';
import type { WeekEntry } from '@/schedule/week-plan';
import { joined, shortMoment } from '@/utils/wording';
import { StatusChip } from '../chip';
import { Remark } from '../lines';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { TimeRow } from './time-row';

interface Props {
  entry: WeekEntry;
  now: number;
  /** The facility has changed it since it was last opened. */
  unseen: boolean;
}

export function WeekEntryRow({ entry: { kind, at, booking, overlaps }, now, unseen }: Props) {
  const { id, start, end, title, status, link } = booking;
  const open = () => openAppointment(id);

  if (kind === 'pointer') {
    return (
      <Touchable onPress={open} style={styles.pointer}>
        <Text>{joined([germanClock(at), title])}</Text>
        <Remark icon="arrow-redo" text={t('week.movedTo', { when: shortMoment(start, now) })} />
      </Touchable>
    );
  }

  const running = isRunning(booking, now) && t('next.now');
  const changed = unseen && t('week.changed');
  const overlapping = overlaps && t('week.overlaps');
  return (
    <TimeRow
      {...{ start, end, now, title }}
      subtitle={link.title}
      spoken={[t(`status.${status}`), running, changed, overlapping]}
      struck={status === 'cancelled'}
      highlighted={unseen}
      onPress={open}
    >
      <StatusChip status={status} />
      {running && <Remark icon="play" colour="green" text={running} />}
      {changed && <Remark icon="notifications" text={changed} />}
      {overlapping && <Remark icon="warning" colour="red" text={overlapping} />}
    </TimeRow>
  );
}

const styles = StyleSheet.create({
  pointer: {
    justifyContent: 'center',
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: colours.tealWash,
  },
});
