import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue } from 'react';
import { dismissReport, Report, UnseenChanges } from '@/components/appointments/list-notices';
import { NextCard } from '@/components/appointments/next-card';
import { WeekList } from '@/components/appointments/week-list';
import { TabScreen } from '@/components/screen';
import { AddCodeButton } from '@/components/settings/add-code-button';
import { MissingCard, StateCard } from '@/components/state-card';
import { useScrollToDay } from '@/hooks/use-scroll-to-day';
import { t } from '@/i18n';
import { useIsLoaded, useLinks } from '@/stores/synced';
import { useView } from '@/stores/view';

const dismissReportOnLeaving = () => dismissReport;

export default function Appointments() {
  const [loaded, links] = [useIsLoaded(), useLinks()];
  const { scrollRef, onDayView, scrollToDay } = useScrollToDay();
  // The next appointment is painted without waiting for the week below it.
  const painted = useDeferredValue(true, false);
  const toTop = useView((view) => view.toTop);
  useFocusEffect(
    useCallback(() => {
      if (!toTop) return;
      useView.setState({ toTop: false });
      scrollToDay();
    }, [toTop, scrollToDay]),
  );
  useFocusEffect(dismissReportOnLeaving);

  return (
    <TabScreen title={t('tabs.index')} pinned={<Report />} scrollRef={scrollRef}>
      {!loaded && <MissingCard />}
      {loaded && links.length === 0 && (
        <StateCard icon="key-outline" title={t('code.none')} text={t('code.text')}>
          <AddCodeButton />
        </StateCard>
      )}
      {links.length > 0 && (
        <>
          <NextCard />
          <UnseenChanges />
          {painted && <WeekList onDayView={onDayView} onDay={scrollToDay} />}
        </>
      )}
    </TabScreen>
  );
}
