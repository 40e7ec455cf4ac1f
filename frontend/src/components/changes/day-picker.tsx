import { addDays } from '@rehab-sport/contract';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { daysOfWeek, mondayOf } from '@/utils/calendar';
import { joined, longDay, monthName, shortWeekday } from '@/utils/wording';
import { RoundButton } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface Props {
  caption: string;
  /** It opens at this day. */
  near: string;
  /** The days before it cannot be picked. */
  earliest: string;
  isChosen(day: string): boolean;
  marked: Set<string>;
  now: number;
  onPick(day: string): void;
}

const LONGEST_MONTH = 31;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;
const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

const Picking = createContext<Props | undefined>(undefined);

function Day({ day, withWeekday }: { day: string; withWeekday?: boolean }) {
  const picking = use(Picking);
  if (!picking) return null;
  const [tooEarly, chosen, hasDot] = [day < picking.earliest, picking.isChosen(day), picking.marked.has(day)];
  const label = joined(
    [longDay(day, picking.now), hasDot && t('week.dayWithAppointment'), chosen && t('away.chosen')],
    ', ',
  );
  return (
    <Touchable
      aria-label={label}
      disabled={tooEarly}
      onPress={() => picking.onPick(day)}
      style={[styles.day, chosen && styles.chosen]}
    >
      {withWeekday && (
        <Text variant="small" colour={chosen ? 'paper' : 'muted'}>
          {shortWeekday(day)}
        </Text>
      )}
      <Text variant={tooEarly ? 'body' : 'cardTitle'} colour={chosen ? 'paper' : tooEarly ? 'muted' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
      <View style={[styles.dot, hasDot && { backgroundColor: chosen ? colours.amber : colours.deepTeal }]} />
    </Touchable>
  );
}

const CalendarDay = ({ date }: { date?: DateData }) => (date ? <Day day={date.dateString} /> : null);

const InWeeks = ({ month }: { month: string }) => (
  <>
    <View aria-hidden style={styles.weekdays}>
      {daysOfWeek(mondayOf(month)).map((day) => (
        <Text key={day} variant="small" colour="muted" centred style={styles.share}>
          {shortWeekday(day)}
        </Text>
      ))}
    </View>
    {/* Mounted anew for each month, since the library announces a change of month in English. */}
    <Calendar
      key={month}
      current={month}
      firstDay={1}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={CalendarDay}
      theme={THEME}
      style={styles.month}
    />
  </>
);

/** Where seven days do not fit a row. It is long, so it leaves out the days that cannot be picked. */
const InFours = ({ month, earliest }: { month: string; earliest: string }) => (
  <View style={styles.fours}>
    {Array.from({ length: LONGEST_MONTH }, (_, index) => addDays(month, index))
      .filter((day) => day >= earliest && firstOfMonth(day) === month)
      .map((day) => (
        <View key={day} style={styles.quarter}>
          <Day day={day} withWeekday />
        </View>
      ))}
  </View>
);

/** A month at a time. */
export function DayPicker(props: Props) {
  const { caption, near, earliest } = props;
  const { weekFitsRow, cramped } = useLayout();
  const [paged, setPaged] = useState(near);
  const month = firstOfMonth(paged < earliest ? earliest : paged);
  useAnnouncement(`${caption}, ${monthName(month)}`);
  const step = (days: number) => () => setPaged(addDays(month, days));
  const heading = (
    <>
      <Text variant="cardTitle" level={2} centred>
        {monthName(month)}
      </Text>
      <Text colour="muted" centred>
        {caption}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        {month > earliest ? (
          <RoundButton icon="chevron-back" fill="well" label={t('away.previousMonth')} onPress={step(-1)} />
        ) : (
          <View style={styles.noArrow} />
        )}
        <View style={styles.share}>{!cramped && heading}</View>
        <RoundButton icon="chevron-forward" fill="well" label={t('away.nextMonth')} onPress={step(LONGEST_MONTH)} />
      </View>
      {cramped && heading}
      <Picking value={props}>
        {weekFitsRow ? <InWeeks month={month} /> : <InFours month={month} earliest={earliest} />}
      </Picking>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.small, paddingHorizontal: 0, gap: space.tight },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.small },
  noArrow: { width: size.touch },
  fours: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.tight },
  quarter: { width: '25%' },
  weekdays: { flexDirection: 'row' },
  share: { flex: 1 },
  month: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  chosen: { backgroundColor: colours.ink },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
