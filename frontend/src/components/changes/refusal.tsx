import type { Facility } from '@rehab-sport/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { t } from '@/i18n';
import { howToReach, type RefusalText } from '@/schedule/action-texts';
import { isAllowed } from '@/schedule/actions';
import type { Booking } from '@/schedule/bookings';
import { useNow } from '@/stores/clock';
import { actionRoute } from '@/utils/navigation';
import { Button } from '../button';
import { Fact } from '../lines';
import { Text } from '../text';

export const Refusal = ({ title, text }: RefusalText) => <Fact plain icon="lock-closed" title={title} text={text} />;

/** In "+49 (0)341", the zero is not dialled. */
export const dial = (phone: string) =>
  openURL(`tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`).catch(() => undefined);

/** The number is shown too, for a tablet that cannot dial. A facility without one is found by its address. */
export function ReachFacility({ facility }: { facility: Facility }) {
  const { phonePublic } = facility;
  return (
    <>
      {phonePublic && <Button kind="outline" icon="call" label={t('actions.call')} onPress={() => dial(phonePublic)} />}
      <Text selectable colour="muted" centred>
        {phonePublic ?? howToReach(facility)}
      </Text>
    </>
  );
}

/** In place of a change that she had set out to make: why not, and what she can do instead. */
export function Refused({ booking, refusal, children }: PropsWithChildren<{ booking: Booking; refusal: RefusalText }>) {
  return (
    <>
      <Refusal {...refusal} />
      {children}
      {isAllowed(booking, 'rebook', useNow()) && (
        <Button
          icon="calendar"
          label={t('rebook.replace')}
          onPress={() => router.replace(actionRoute(booking.id, 'rebook'))}
        />
      )}
      <ReachFacility facility={booking.link.facility} />
    </>
  );
}
