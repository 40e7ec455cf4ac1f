import { AwayForm } from '@/components/changes/away-form';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { useScrollToDay } from '@/hooks/use-scroll-to-day';
import { t } from '@/i18n';
import { useIsLoaded } from '@/stores/synced';

export default function Away() {
  const { scrollRef, scrollToDay } = useScrollToDay();
  return (
    <Screen title={t('away.title')} scrollRef={scrollRef}>
      {useIsLoaded() ? <AwayForm scrollToTop={scrollToDay} /> : <MissingCard />}
    </Screen>
  );
}
