import { Screen } from '@/components/screen';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { MissingCard, StateCard } from '@/components/state-card';
import { t } from '@/i18n';
import { gatewayFor } from '@/push/registration';
import { useSynced } from '@/stores/synced';

export default function Notifications() {
  const data = useSynced((synced) => synced.data);
  const gateway = data && gatewayFor(data.config);
  return (
    <Screen title={t('settings.notifications')}>
      {!data && <MissingCard />}
      {data && gateway && <NotificationSettings gateway={gateway} prefs={data.prefs} />}
      {data && !gateway && (
        <StateCard
          icon="notifications-off-outline"
          title={t(data.config.push === 'none' ? 'push.noneOnServer' : 'push.phoneOnly')}
        />
      )}
    </Screen>
  );
}
