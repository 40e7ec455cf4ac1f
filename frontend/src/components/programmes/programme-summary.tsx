import { daysBetween } from '@rehab-sport/contract';
import { StyleSheet, View } from 'react-native';
import type { ShownProgramme } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { space, statusColours } from '@/theme';
import { periodText, progressText, typeText } from '@/utils/programme-texts';
import { Chip } from '../chip';
import { Text } from '../text';
import { ProgressBar } from './progress-bar';

export function badgeOf({ state, begun, expiryWarning }: ShownProgramme) {
  if (state === 'completed')
    return { icon: 'checkmark-done', label: t('programme.completed'), ...statusColours.attended } as const;
  if (state === 'expired')
    return { icon: 'hourglass', label: t('programme.expired'), ...statusColours.missed } as const;
  if (!begun) return { icon: 'calendar', label: t('programme.notBegun'), ...statusColours.confirmed } as const;
  return expiryWarning
    ? ({ icon: 'warning', label: t('programme.expiring'), ...statusColours.rescheduled } as const)
    : undefined;
}

/** A prescription without a unit count goes by its dates. */
function shareDone({ unitsApproved, unitsDone, validFrom, validUntil, daysLeft }: ShownProgramme) {
  const share =
    unitsApproved === null ? 1 - daysLeft / (daysBetween(validFrom, validUntil) + 1) : unitsDone / unitsApproved;
  return Math.min(Math.max(share, 0), 1);
}

export function ProgrammeSummary({ programme }: { programme: ShownProgramme }) {
  const badge = badgeOf(programme);
  return (
    <View style={styles.summary}>
      <View>
        <Text variant="heading">{typeText(programme)}</Text>
        <Text colour="muted">{programme.link.title}</Text>
        <Text colour="muted">{periodText(programme)}</Text>
      </View>
      <ProgressBar percent={100 * shareDone(programme)} />
      <Text variant="strong">{progressText(programme)}</Text>
      {badge && <Chip {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.small } });
