import type { Facility } from '@rehab-sport/contract';
import { openURL } from 'expo-linking';
import { t } from '@/i18n';
import { Button } from '../button';
import { Fact } from '../lines';
import { Text } from '../text';

export const Refusal = ({ title, text }: { title: string; text: string }) => (
  <Fact plain icon="lock-closed" title={title} text={text} />
);

/** The number is shown too, for a tablet that cannot dial. */
export function CallFacility({ facility: { phonePublic } }: { facility: Facility }) {
  if (!phonePublic) return null;
  // In "+49 (0)341", the zero is not dialled.
  const dial = () =>
    openURL(`tel:${phonePublic.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`).catch(() => undefined);
  return (
    <>
      <Button kind="outline" icon="call" label={t('actions.call')} onPress={dial} />
      <Text selectable colour="muted" centred>
        {phonePublic}
      </Text>
    </>
  );
}
