import { openURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Fact } from '@/components/lines';
import { FailureNotice, Notice } from '@/components/notice';
import { TabScreen } from '@/components/screen';
import { SettingsRow } from '@/components/settings/settings-row';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { saveDataCopy } from '@/platform/save-file';
import { accounts } from '@/services/api';
import { useSynced } from '@/stores/synced';

const go = (href: Href) => () => router.navigate(href);

export default function Settings() {
  const email = useSynced(({ data }) => data?.account?.email);
  const supportEmail = useSynced(({ data }) => data?.config?.supportEmail);
  const [copying, mailing] = [useTask(), useTask()];
  const copyData = () => copying.run(async () => saveDataCopy(JSON.stringify(await accounts.exportData(), null, 2)));

  return (
    <TabScreen title={t('tabs.settings')}>
      {email && (
        <Card>
          <Fact icon="person" title={t('settings.signedInAs')} text={email} />
        </Card>
      )}
      <Card>
        <SettingsRow icon="business" title={t('settings.facilities')} onPress={go('/account/facilities')} />
        <SettingsRow icon="notifications" title={t('settings.notifications')} onPress={go('/account/notifications')} />
        <SettingsRow icon="calendar" title={t('settings.calendar')} onPress={go('/account/calendar')} />
      </Card>
      <Card>
        {supportEmail ? (
          <SettingsRow
            icon="help-buoy"
            title={t('settings.support')}
            text={supportEmail}
            onPress={() => mailing.run(() => openURL(`mailto:${supportEmail}`))}
          />
        ) : (
          <Fact icon="help-buoy" title={t('settings.support')} text={t('settings.noSupport')} />
        )}
        {mailing.failure ? <Notice tone="info" text={t('settings.noMailApp', { email: supportEmail })} /> : null}
        <SettingsRow icon="shield-checkmark" title={t('settings.privacy')} onPress={go('/legal/privacy')} />
        <SettingsRow
          icon="download"
          title={t('settings.dataCopy')}
          text={copying.busy ? t('app.loading') : undefined}
          onPress={copyData}
        />
        <FailureNotice failure={copying.failure} />
      </Card>
      <Button kind="outline" icon="log-out-outline" label={t('settings.signOut')} onPress={go('/account/sign-out')} />
      <Button kind="caution" icon="trash-outline" label={t('settings.deleteAccount')} onPress={go('/account/delete')} />
    </TabScreen>
  );
}
