import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { howToReach } from '@/schedule/action-texts';
import type { AwayStep } from '@/schedule/away-plan';
import { withName } from '@/schedule/bookings';
import { space } from '@/theme';
import { joined, shortMoment } from '@/utils/wording';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { dial } from './refusal';

interface Props extends AwayStep {
  now: number;
  ticked: boolean;
  onToggle(): void;
}

const ICONS = { call: 'lock-closed', told: 'chatbubble', wait: 'hourglass' } as const;

/** An appointment in the time that she is away, and what will happen to it. */
export function AwayRow({ booking, outcome, now, ticked, onToggle }: Props) {
  const { facility } = booking.link;
  const { phonePublic } = facility;
  const heading = (
    <>
      <Text variant="cardTitle">{shortMoment(booking.start, now)}</Text>
      <Text colour="muted">{withName(booking, joined([booking.title, facility.name]))}</Text>
    </>
  );

  if (outcome === 'cancel' || outcome === 'excuse') {
    return (
      <Touchable role="checkbox" aria-checked={ticked} onPress={onToggle} style={styles.row}>
        <Icon name={ticked ? 'checkbox' : 'square-outline'} colour={ticked ? 'deepTeal' : 'muted'} scale="large" />
        <View style={styles.words}>
          {heading}
          <Text variant="strong" colour={ticked && outcome === 'cancel' ? 'red' : 'ink'}>
            {t(ticked ? `away.will_${outcome}` : 'away.stays')}
          </Text>
        </View>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <Icon name={ICONS[outcome]} colour="muted" scale="large" />
      <View style={styles.words}>
        {heading}
        <Text>
          {outcome === 'call'
            ? `${t('away.mustCall')} ${howToReach(facility)}`
            : t(outcome === 'told' ? 'excuse.told' : 'actions.wait')}
        </Text>
        {outcome === 'call' && phonePublic && (
          <Touchable onPress={() => dial(phonePublic)} style={styles.call}>
            <Text variant="strong" colour="deepTeal" style={styles.underlined}>
              {t('away.callThem')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small },
  words: { flex: 1 },
  call: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -space.small },
  underlined: { textDecorationLine: 'underline' },
});
