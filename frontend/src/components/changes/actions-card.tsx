import { isOpen } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { useOffline } from '@/stores/connection';
import { space } from '@/theme';
import { ACTION_NAMES, cutOff, refusalText } from '@/schedule/action-texts';
import { actionsAt } from '@/schedule/actions';
import { type Booking } from '@/schedule/bookings';
import { Button } from '../button';
import { Card } from '../card';
import { Remark } from '../lines';
import { Text } from '../text';
import { CallFacility, Refusal } from './refusal';

const LOOKS = {
  reschedule: { kind: 'main', icon: 'swap-horizontal' },
  cancel: { kind: 'caution', icon: 'close' },
} as const;

/** Each action with its cut-off, or the reason why it is not allowed. */
export function ActionsCard({ booking, now }: { booking: Booking; now: number }) {
  const offline = useOffline();
  const actions = actionsAt(booking, now);
  const allowedCount = ACTION_NAMES.filter((name) => actions[name].allowed).length;
  // One that is cancelled or over has the same reason for both.
  const shown = isOpen(booking.status) ? ACTION_NAMES : ACTION_NAMES.slice(1);

  return (
    <Card aria-live="polite">
      {shown.map((name) => {
        const refusal = refusalText(booking, actions, name, now);
        if (refusal) return <Refusal key={name} {...refusal} />;
        const open = () => router.navigate({ pathname: `/appointment/[id]/${name}`, params: { id: booking.id } });
        return (
          <View key={name} style={styles.action}>
            <Button {...LOOKS[name]} label={t(`actions.${name}`)} disabled={offline} onPress={open} />
            <Text colour="muted" centred>
              {t('actions.until', { when: cutOff(actions, name, now) })}
            </Text>
          </View>
        );
      })}
      {offline && allowedCount > 0 && <Remark icon="cloud-offline" text={t('app.needsInternet')} />}
      {(offline || allowedCount < ACTION_NAMES.length) && <CallFacility facility={booking.link.facility} />}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { gap: space.tight } });
