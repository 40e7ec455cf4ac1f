import type { Facility } from '@rehab-sport/contract';
import { openURL } from 'expo-linking';
import { t } from '@/i18n';
import { howToReach, type RefusalText } from '@/schedule/action-texts';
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
