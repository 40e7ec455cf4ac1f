import { isOpen } from '@rehab-sport/contract';
import { type ComponentProps, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnChanges } from '@/hooks/use-own-changes';
import { useSlots } from '@/hooks/use-slots';
import { t } from '@/i18n';
import { closeTogether, cutOff, refusalApartFromSlots, refusalsToExplain } from '@/schedule/action-texts';
import { actionsAt, isAllowed } from '@/schedule/actions';
import type { Booking } from '@/schedule/bookings';
import type { ChangeKind } from '@/schedule/own-change';
import { refreshAppointment } from '@/services/sync';
import { useOffline } from '@/stores/connection';
import { space } from '@/theme';
import { openAction, openSlot } from '@/utils/navigation';
import { Button } from '../button';
import { Card } from '../card';
import { Fact, Remark } from '../lines';
import { Text } from '../text';
import { ReachFacility, Refusal } from './refusal';

const BUTTONS = [
  { change: 'reschedule', kind: 'main', icon: 'swap-horizontal', label: t('actions.reschedule') },
  { change: 'cancel', kind: 'caution', icon: 'close', label: t('actions.cancel') },
  { change: 'excuse', kind: 'main', icon: 'chatbubble', label: t('excuse.tell') },
  { change: 'withdraw', kind: 'outline', icon: 'arrow-undo', label: t('excuse.withdraw') },
  { change: 'rebook', kind: 'main', icon: 'calendar', label: t('rebook.replace') },
] as const;

const Offer = ({ caption, ...button }: ComponentProps<typeof Button> & { caption?: string }) => (
  <View style={styles.offer}>
    <Button {...button} />
    {caption && (
      <Text colour="muted" centred>
        {caption}
      </Text>
    )}
  </View>
);

/** Other people's bookings, and a slot's start, change what she can do without any event about her appointment. */
function useFreshOffers(booking: Booking, now: number) {
  const action = booking.status === 'cancelled' ? 'rebook' : 'reschedule';
  const dependsOnSlots = !refusalApartFromSlots(booking, action, now);
  const { slots } = useSlots(booking, dependsOnSlots);
  const outdated = dependsOnSlots && slots !== undefined && slots.length > 0 !== isAllowed(booking, action, now);
  useEffect(() => void refreshAppointment(booking.id), [booking.id, outdated]);
  return slots;
}

/** Each action with its cut-off, or the reason why it is not allowed and what to do instead. */
export function ActionsCard({ booking, now }: { booking: Booking; now: number }) {
  const offline = useOffline();
  const underWay = useOwnChanges([booking])[0]?.change.state === 'open';
  const formerSlot = useFreshOffers(booking, now)?.find(({ id }) => id === booking.slotId);
  const actions = actionsAt(booking, now);
  const offered = BUTTONS.filter(({ change }) => isAllowed(booking, change, now));
  const refusals = refusalsToExplain(booking, now);
  const disabled = offline || underWay;

  function until(change: ChangeKind) {
    if (change !== 'cancel' && change !== 'reschedule') return undefined;
    const when = cutOff(actions, change, now);
    if (!closeTogether(actions)) return t('actions.until', { when });
    return change === 'cancel' ? t('actions.bothUntil', { when }) : undefined;
  }

  return (
    <Card>
      {booking.excused && isOpen(booking.status) && (
        <Fact plain icon="chatbubble" title={t('excuse.told')} text={t('excuse.noCancellation')} />
      )}
      {refusals.map((refusal, index) => (
        <Refusal key={index} {...refusal} />
      ))}
      {offered.map(({ change, kind, ...look }, index) => (
        <Offer
          key={change}
          {...look}
          kind={kind === 'main' && index > 0 ? 'outline' : kind}
          caption={until(change)}
          disabled={disabled}
          onPress={() => openAction(booking.id, change)}
        />
      ))}
      {actions.rebook.allowed && formerSlot && (
        <Offer
          kind="outline"
          icon="arrow-undo"
          label={t('rebook.takePart')}
          caption={t('rebook.stillFree')}
          disabled={disabled}
          onPress={() => openSlot(booking.id, 'rebook', formerSlot.id)}
        />
      )}
      {disabled && offered.length > 0 && (
        <Remark
          icon={offline ? 'cloud-offline' : 'hourglass'}
          text={t(offline ? 'app.needsInternet' : 'actions.wait')}
        />
      )}
      {(offline || refusals.length > 0) && <ReachFacility facility={booking.link.facility} />}
    </Card>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.tight } });
