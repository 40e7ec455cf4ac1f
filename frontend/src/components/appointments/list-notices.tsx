import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { useNow } from '@/stores/clock';
import { useBookings, useSynced } from '@/stores/synced';
import { useView } from '@/stores/view';
import { space, toneColours } from '@/theme';
import { openAppointment } from '@/utils/navigation';
import { isUnseenChange, outlook } from '@/schedule/bookings';
import { spokenMoment } from '@/utils/wording';
import { RoundButton } from '../button';
import { Icon } from '../icon';
import { Notice } from '../notice';
import { Touchable } from '../touchable';

export const dismissReport = () => useView.setState({ report: undefined });

/** The outcome of what the participant just did. It has no timer: some read slowly. */
export function Report() {
  const report = useView((view) => view.report);
  const { contentWidth } = useLayout();
  if (!report) return null;
  return (
    <View style={[styles.report, { width: contentWidth }]}>
      <Notice {...report}>
        <RoundButton icon="close" label={t('app.close')} fill={toneColours[report.tone].fill} onPress={dismissReport} />
      </Notice>
    </View>
  );
}

/** Leads to changes in any week. Those that the next appointment's card names are not repeated. */
export function UnseenChanges() {
  const [now, bookings] = [useNow(), useBookings()];
  const seenVersions = useSynced((synced) => synced.seenVersions);
  const onCard = outlook(bookings, now).calledOff.map(({ booking }) => booking);
  const unseen = bookings.filter((booking) => isUnseenChange(booking, seenVersions, now) && !onCard.includes(booking));
  const [first] = unseen;
  if (!first) return null;
  const text = t('week.unseen', { count: unseen.length, when: spokenMoment(first.start, now) });
  return (
    <Touchable aria-label={text} onPress={() => openAppointment(first.id)}>
      <Notice tone="warning" text={text}>
        <Icon name="chevron-forward" colour="muted" />
      </Notice>
    </Touchable>
  );
}

const styles = StyleSheet.create({ report: { alignSelf: 'center', paddingVertical: space.small } });
