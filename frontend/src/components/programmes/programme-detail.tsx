import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownProgramme } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { useNow } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { space } from '@/theme';
import { expiryText } from '@/utils/programme-texts';
import { fullDate, shortMoment } from '@/utils/wording';
import { Card } from '../card';
import { StatusChip } from '../chip';
import { Notice } from '../notice';
import { Text } from '../text';
import { ProgrammeSummary } from './programme-summary';

const Pair = ({ name, children }: PropsWithChildren<{ name: string }>) => (
  <View accessible style={styles.pair}>
    <Text colour="muted">{name}</Text>
    {children}
  </View>
);

export function ProgrammeDetail({ programme }: { programme: ShownProgramme }) {
  const now = useNow();
  const attendance = useBookings()
    .filter(({ programmeId, status }) => programmeId === programme.id && (status === 'attended' || status === 'missed'))
    .reverse();
  const facts = [
    [t('programme.number'), programme.prescriptionNo],
    [t('programme.issuedOn'), fullDate(programme.issuedOn)],
    [t('programme.validFrom'), fullDate(programme.validFrom)],
    [t('programme.validUntil'), fullDate(programme.validUntil)],
    [t('programme.approved'), programme.unitsApproved ?? t('programme.unlimited')],
    [t('programme.unitsDone'), programme.unitsDone],
    [t('programme.remaining'), programme.remaining ?? t('programme.unlimited')],
    [t('programme.costBearer'), programme.costBearer],
    [t('programme.perWeek'), programme.perWeek],
  ] as const;

  return (
    <>
      <Card>
        <ProgrammeSummary programme={programme} />
        {programme.expiryWarning && <Notice tone="warning" text={expiryText(programme)} />}
      </Card>
      <Card>
        {facts.map(([name, value]) => (
          <Pair key={name} name={name}>
            <Text variant="strong">{value}</Text>
          </Pair>
        ))}
      </Card>
      <Card>
        <Text variant="heading" level={2}>
          {t('programme.attendance')}
        </Text>
        {attendance.length === 0 && <Text colour="muted">{t('programme.noAttendance')}</Text>}
        {attendance.map(({ id, start, status }) => (
          <Pair key={id} name={shortMoment(start, now)}>
            <StatusChip status={status} />
          </Pair>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
});
