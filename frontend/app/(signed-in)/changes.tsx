import { NewsCard } from '@/components/appointments/news-card';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { MissingCard, StateCard } from '@/components/state-card';
import { holdTaps } from '@/components/tap-guard';
import { Text } from '@/components/text';
import { useNews } from '@/hooks/use-news';
import { t } from '@/i18n';
import type { Step } from '@/schedule/last-seen';
import { markSeen } from '@/services/marks';
import { useIsLoaded } from '@/stores/synced';
import { goToAppointments } from '@/utils/navigation';

const cards = (steps: Step[]) => steps.map((step) => <NewsCard key={step.appointment.id} step={step} />);

/** "All seen" stands behind the cancellations and moves, which she must not miss, and before a long tail of details. */
export default function Changes() {
  const [{ news }, loaded] = [useNews(), useIsLoaded()];
  const edits = news.filter(({ kind }) => kind === 'edited');
  function seeAll() {
    holdTaps();
    goToAppointments();
    markSeen(news.map(({ appointment }) => appointment));
  }

  return (
    <Screen title={t('news.title')}>
      {!loaded && <MissingCard />}
      {loaded && news.length === 0 && (
        <StateCard icon="checkmark-circle-outline" title={t('news.none')}>
          <Button label={t('app.toAppointments')} onPress={goToAppointments} />
        </StateCard>
      )}
      {cards(news.filter(({ kind }) => kind !== 'edited'))}
      {news.length > 0 && (
        <Card>
          {edits.length > 0 && <Text>{t('news.editsBelow', { count: edits.length })}</Text>}
          <Button icon="checkmark-done" label={t('news.allSeen')} onPress={seeAll} />
        </Card>
      )}
      {cards(edits)}
    </Screen>
  );
}
