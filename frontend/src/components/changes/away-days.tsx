import { StyleSheet } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { liesAhead } from '@/schedule/away-plan';
import { useNow } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { colours, radius, size, space } from '@/theme';
import { germanDay } from '@/utils/calendar';
import { shortDay } from '@/utils/wording';
import { Card } from '../card';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { DayPicker } from './day-picker';

const ENDS = ['first', 'last'] as const;
type End = (typeof ENDS)[number];

export interface Days extends Partial<Record<End, string>> {
  /** Which of the two the open calendar asks for. */
  picking?: End;
}

/** Asks for the first day, and then for the last. */
export function AwayDays({ days, onChange }: { days: Days; onChange(days: Days): void }) {
  const [now, bookings, { cramped }] = [useNow(), useBookings(), useLayout()];
  const { first, last, picking } = days;
  const today = germanDay(now);

  function pick(day: string) {
    if (picking === 'last') onChange({ first: first ?? today, last: day });
    else onChange(last && last >= day ? { first: day, last } : { first: day, picking: 'last' });
  }

  return (
    <>
      <Card style={!cramped && styles.sideBySide}>
        {ENDS.map((end) => {
          const value = days[end] ? shortDay(days[end], now) : t('away.unset');
          return (
            <Touchable
              key={end}
              aria-label={`${t(`away.${end}`)}: ${value}`}
              aria-expanded={picking === end}
              onPress={() => onChange({ first, last, picking: picking === end && last ? undefined : end })}
              style={[styles.field, !cramped && styles.half, picking === end && styles.picking]}
            >
              <Text colour="muted">{t(`away.${end}`)}</Text>
              <Text variant={days[end] ? 'cardTitle' : 'body'}>{value}</Text>
            </Touchable>
          );
        })}
      </Card>
      {picking && (
        <DayPicker
          caption={t(`away.pick_${picking}`)}
          near={days[picking] ?? first ?? today}
          earliest={(picking === 'last' && first) || today}
          isChosen={(day) => first !== undefined && day >= first && day <= (last ?? first)}
          marked={new Set(bookings.filter((booking) => liesAhead(booking, now)).map(({ start }) => germanDay(start)))}
          now={now}
          onPick={pick}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  field: {
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colours.well,
  },
  picking: { borderColor: colours.ink },
});
