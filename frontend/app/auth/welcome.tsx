import { router } from 'expo-router';
import { AppMark } from '@/components/auth/app-mark';
import { EndingNotice } from '@/components/auth/ending-notice';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Fact } from '@/components/lines';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { t } from '@/i18n';

export default function Welcome() {
  return (
    <Screen title={t('app.name')} back={false}>
      <EndingNotice />
      <Card>
        <AppMark />
        <Text variant="hero" level={2}>
          {t('auth.headline')}
        </Text>
        <Fact icon="calendar" title={t('auth.pointWeek')} />
        <Fact icon="swap-horizontal" title={t('auth.pointChange')} />
        <Fact icon="document-text" title={t('auth.pointTrack')} />
      </Card>
      <Card>
        <Button label={t('auth.createAccount')} onPress={() => router.navigate('/auth/sign-up')} />
        <Button kind="outline" label={t('auth.signIn')} onPress={() => router.navigate('/auth/sign-in')} />
        <Text colour="muted" centred>
          {t('auth.free')}
        </Text>
      </Card>
    </Screen>
  );
}
