import { AwayForm } from '@/components/changes/away-form';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { t } from '@/i18n';
import { useIsLoaded } from '@/stores/synced';

export default function Away() {
  return <Screen title={t('away.title')}>{useIsLoaded() ? <AwayForm /> : <MissingCard />}</Screen>;
}
