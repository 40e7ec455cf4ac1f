import { useFocusEffect } from 'expo-router';
import { dismissReport, Report, UnseenChanges } from '@/components/appointments/list-notices';
import { NextCard } from '@/components/appointments/next-card';
import { WeekList } from '@/components/appointments/week-list';
import { TabScreen } from '@/components/screen';
import { AddCodeButton } from '@/components/settings/add-code-button';
import { MissingCard, StateCard } from '@/components/state-card';
import { usePainted } from '@/hooks/use-painted';
import { useScrollToDay } from '@/hooks/use-scroll-to-day';
import { t } from '@/i18n';
import { useIsLoaded, useLinks } from '@/stores/synced';

const dismissReportOnLeaving = () => dismissReport;

export default function Appointments() {
  const [loaded, links] = [useIsLoaded(), useLinks()];
  const { scrollRef, onDayView } = useScrollToDay();
  // The next appointment is painted without waiting for the week below it.
  const painted = usePainted();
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
          {painted && <WeekList onDayView={onDayView} />}
        </>
      )}
    </TabScreen>
  );
}
