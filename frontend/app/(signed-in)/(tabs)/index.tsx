import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { EndedLinkNotices, ExpiryLine, NewsNotice, Report } from '@/components/appointments/list-notices';
import { LOST_TIMES_SHOWN, NextCard } from '@/components/appointments/next-card';
import { WeekFilter } from '@/components/appointments/week-filter';
import { WeekList } from '@/components/appointments/week-list';
import { AwayButton } from '@/components/changes/away-button';
import { TabScreen } from '@/components/screen';
import { AddCodeButton } from '@/components/settings/add-code-button';
import { MissingCard, StateCard } from '@/components/state-card';
import { useNews } from '@/hooks/use-news';
import { usePainted } from '@/hooks/use-painted';
import { useScrollToDay } from '@/hooks/use-scroll-to-day';
import { t } from '@/i18n';
import { useIsLoaded, useLinks } from '@/stores/synced';
import { useView } from '@/stores/view';

export default function Appointments() {
  const [loaded, linked, { news, lost }] = [useIsLoaded(), useLinks().length > 0, useNews()];
  const onCard = lost.slice(0, LOST_TIMES_SHOWN).flatMap(({ appointment, seen }) => (seen ? [] : appointment));
  const [untold, ...more] = news.filter(({ appointment }) => !onCard.includes(appointment));
  // The next appointment is painted without waiting for the week below it.
  const painted = usePainted();

  const { scrollRef, onDayView, scrollToDay } = useScrollToDay();
  const toTop = useView((view) => view.toTop);
  useFocusEffect(
    useCallback(() => {
      if (!toTop) return;
      useView.setState({ toTop: false });
      scrollToDay();
    }, [toTop, scrollToDay]),
  );

  return (
    <TabScreen dense title={t('tabs.index')} tools={<AwayButton />} scrollRef={scrollRef}>
      {!loaded && <MissingCard />}
      <Report />
      {linked && <NextCard lost={lost} />}
      <EndedLinkNotices />
      {loaded && !linked && (
        <StateCard icon="key-outline" title={t('code.none')} text={t('code.text')}>
          <AddCodeButton />
        </StateCard>
      )}
      {/* Above the week there is room for one line, and a change comes first. */}
      {untold ? <NewsNotice first={untold} more={more.length} /> : <ExpiryLine />}
      {painted && <WeekFilter />}
      {linked && painted && <WeekList {...{ onDayView, scrollToDay }}>{untold && <ExpiryLine />}</WeekList>}
    </TabScreen>
  );
}
