import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { liesAhead } from '@/schedule/away-plan';
import { useNow } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { colours, radius, space } from '@/theme';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

export function AwayButton() {
  const [now, bookings, { cramped }] = [useNow(), useBookings(), useLayout()];
  if (!bookings.some((booking) => liesAhead(booking, now))) return null;
  return (
    <Touchable onPress={() => router.navigate('/away')} style={styles.button}>
      {!cramped && <Icon name="airplane" scale="small" />}
      <Text variant="label">{t('away.button')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    borderRadius: radius.control,
    backgroundColor: colours.tealWash,
  },
});
