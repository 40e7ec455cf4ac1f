import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useServerConfig } from '@/hooks/use-server-config';
import { t } from '@/i18n';
import { sendsCrashReports } from '@/services/crash-reports';

const TOPICS = (['kept', 'where', 'who', 'push', 'crash', 'rights'] as const).filter(
  (topic) => topic !== 'crash' || sendsCrashReports,
);

export default function Privacy() {
  const { supportEmail: email, operatorName } = useServerConfig() ?? {};
  return (
    <Screen title={t('settings.privacy')}>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Text variant="heading" level={2}>
            {t(`privacy.${topic}Title`)}
          </Text>
          <Text>{t(`privacy.${topic}`)}</Text>
          {topic === 'where' && operatorName ? (
            <Text selectable>{t('privacy.operator', { name: operatorName })}</Text>
          ) : null}
          {topic === 'rights' && email ? <Text selectable>{t('privacy.contact', { email })}</Text> : null}
        </Card>
      ))}
    </Screen>
  );
}
