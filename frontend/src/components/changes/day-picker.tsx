import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { addDays, daysOfWeek, mondayOf } from '@/utils/calendar';
import { joined, longDay, monthName, shortWeekday } from '@/utils/wording';
import { WeekSwitcher } from '../appointments/week-switcher';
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

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;
const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

const Picking = createContext<Props | undefined>(undefined);

function Day({ date }: { date?: DateData }) {
  const picking = use(Picking);
  if (!picking || !date) return null;
  const day = date.dateString;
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
      <Text variant={tooEarly ? 'body' : 'cardTitle'} colour={chosen ? 'paper' : tooEarly ? 'muted' : 'ink'}>
        {date.day}
      </Text>
      <View style={[styles.dot, hasDot && { backgroundColor: chosen ? colours.amber : colours.deepTeal }]} />
    </Touchable>
  );
}

function ByMonth(props: Props) {
  const [month, setMonth] = useState(firstOfMonth(props.near));
  useAnnouncement(`${props.caption}, ${monthName(month)}`);
  const step = (days: number) => () => setMonth(firstOfMonth(addDays(month, days)));
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <RoundButton icon="chevron-back" fill="well" label={t('away.previousMonth')} onPress={step(-1)} />
        <View style={styles.share}>
          <Text variant="cardTitle" level={2} centred>
            {monthName(month)}
          </Text>
          <Text colour="muted" centred>
            {props.caption}
          </Text>
        </View>
        <RoundButton icon="chevron-forward" fill="well" label={t('away.nextMonth')} onPress={step(31)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {daysOfWeek(mondayOf(month)).map((day) => (
          <Text key={day} variant="small" colour="muted" centred style={styles.share}>
            {shortWeekday(day)}
          </Text>
        ))}
      </View>
      <Picking value={props}>
        {/* Mounted anew for each month, since the library announces a change of month in English. */}
        <Calendar
          key={month}
          current={month}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.month}
        />
      </Picking>
    </Card>
  );
}

function ByWeek({ caption, near, earliest, marked, now, onPick }: Props) {
  const [week, setWeek] = useState(mondayOf(near));
  return (
    <WeekSwitcher
      {...{ week, now, marked, caption }}
      onWeek={setWeek}
      onDay={(day) => day >= earliest && onPick(day)}
    />
  );
}

/** A month at a time, or a week where seven days do not fit a row. */
export const DayPicker = (props: Props) => (useLayout().weekFitsRow ? <ByMonth {...props} /> : <ByWeek {...props} />);

const styles = StyleSheet.create({
  card: { paddingVertical: space.small, paddingHorizontal: 0, gap: space.tight },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.small },
  weekdays: { flexDirection: 'row' },
  share: { flex: 1 },
  month: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  chosen: { backgroundColor: colours.ink },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
