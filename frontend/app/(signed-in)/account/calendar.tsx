import { MissingPart } from '@/components/part-state';
import { Screen } from '@/components/screen';
import { CalendarSettings } from '@/components/settings/calendar-settings';
import { t } from '@/i18n';
import { useSynced } from '@/stores/synced';

export default function Calendar() {
  const account = useSynced(({ data }) => data?.account);
  return (
    <Screen title={t('settings.calendar')}>
      {account ? <CalendarSettings on={account.hasCalendar} /> : <MissingPart parts={['account']} />}
    </Screen>
  );
}
