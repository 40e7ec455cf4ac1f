import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import type { ShownProgramme } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { bookedUnits } from '@/schedule/coverage';
import { useNow } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { space } from '@/theme';
import { germanClock, germanDay } from '@/utils/calendar';
import { expiryText } from '@/utils/programme-texts';
import { fullDate, longDay } from '@/utils/wording';
import { Card } from '../card';
import { StatusChip } from '../chip';
import { Notice } from '../notice';
import { Text } from '../text';
import { ProgrammeSummary } from './programme-summary';

/** All pairs stand side by side, or all are stacked, whatever the length of each. */
function Pair({ above, name, children }: PropsWithChildren<{ above?: string; name: string }>) {
  const { cramped } = useLayout();
  return (
    <View accessible>
      {above ? <Text variant="strong">{above}</Text> : null}
      <View style={!cramped && styles.pair}>
        <Text colour="muted" style={!cramped && styles.name}>
          {name}
        </Text>
        <View style={!cramped && styles.value}>{children}</View>
      </View>
    </View>
  );
}

function unitsLeft({ state, remaining }: ShownProgramme, booked: number): [string, string | number][] {
  if (state === 'expired') return remaining === null ? [] : [[t('programme.unused'), remaining]];
  if (state === 'completed') return [[t('programme.remaining'), 0]];
  return [
    [t('programme.remaining'), remaining ?? t('programme.unlimited')],
    [t('programme.booked'), Math.min(booked, remaining ?? booked)],
  ];
}

export function ProgrammeDetail({ programme }: { programme: ShownProgramme }) {
  const now = useNow();
  const bookings = useBookings().filter(({ programmeId }) => programmeId === programme.id);
  const attendance = bookings.filter(({ status }) => status === 'attended' || status === 'missed').reverse();
  const facts = [
    [t('programme.number'), programme.prescriptionNo],
    [t('programme.issuedOn'), fullDate(programme.issuedOn)],
    [t('programme.validFrom'), fullDate(programme.validFrom)],
    [t('programme.validUntil'), fullDate(programme.validUntil)],
    [t('programme.approved'), programme.unitsApproved ?? t('programme.unlimited')],
    [t('programme.unitsDone'), programme.unitsDone],
    ...unitsLeft(programme, bookedUnits(programme, bookings).length),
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
          <Pair key={id} above={longDay(germanDay(start), now)} name={germanClock(start)}>
            <StatusChip status={status} />
          </Pair>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  name: { flex: 1 },
  value: { maxWidth: '55%' },
});
