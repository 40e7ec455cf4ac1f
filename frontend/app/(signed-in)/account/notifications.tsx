import { MissingPart } from '@/components/part-state';
import { Screen } from '@/components/screen';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { StateCard } from '@/components/state-card';
import { t } from '@/i18n';
import { gatewayFor } from '@/push/registration';
import { useSynced } from '@/stores/synced';

export default function Notifications() {
  const { config, prefs } = useSynced(({ data }) => data) ?? {};
  const gateway = config && gatewayFor(config);
  return (
    <Screen title={t('settings.notifications')}>
      {!(config && prefs) && <MissingPart parts={['config', 'prefs']} />}
      {prefs && gateway && <NotificationSettings gateway={gateway} prefs={prefs} />}
      {config && !gateway && (
        <StateCard
          icon="notifications-off-outline"
          title={t(config.push === 'relay' ? 'push.phoneOnly' : 'push.noneOnServer')}
        />
      )}
    </Screen>
  );
}
