import type { AppointmentStatus } from '@rehab-sport/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { type Colour, colours, radius, space, statusColours } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Chip({ icon, label, fill, text }: { icon: IconName; label: string; fill: Colour; text: Colour }) {
  return (
    <View style={[styles.chip, { backgroundColor: colours[fill] }]}>
      <Icon name={icon} colour={text} scale="small" />
      <Text variant="caps" colour={text}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_ICONS: Record<AppointmentStatus, IconName> = {
  confirmed: 'checkmark-circle',
  rescheduled: 'swap-horizontal',
  cancelled: 'close-circle',
  attended: 'checkmark-done',
  missed: 'remove-circle',
};

/** A status from a newer server shows in its own word. */
export const statusWord = (status: AppointmentStatus) => (status in STATUS_ICONS ? t(`status.${status}`) : status);

export const StatusChip = ({ status }: { status: AppointmentStatus }) => (
  <Chip
    icon={STATUS_ICONS[status] ?? 'information-circle'}
    label={statusWord(status)}
    {...(statusColours[status] ?? { fill: 'well', text: 'ink' })}
  />
);

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingVertical: space.hair,
    paddingHorizontal: space.snug,
    borderRadius: radius.chip,
  },
});
