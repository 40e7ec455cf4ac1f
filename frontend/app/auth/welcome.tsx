import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Fact } from '@/components/lines';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { t } from '@/i18n';
import { useSession } from '@/stores/session';

export default function Welcome() {
  const deleted = useSession(({ endedBy }) => endedBy === 'deleted');
  return (
    <Screen title={t('app.name')} back={false}>
      {deleted && <Notice tone="success" text={t('auth.deleted')} />}
      <Card>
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
