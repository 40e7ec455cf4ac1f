import { useEffect } from 'react';
import { Card, Divider } from '@/components/card';
import { Screen } from '@/components/screen';
import { MissingCard } from '@/components/state-card';
import { Text } from '@/components/text';
import { useMessages } from '@/hooks/use-messages';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import { markRead } from '@/services/read-marks';
import { useNow } from '@/stores/clock';
import { joined, spokenMoment } from '@/utils/wording';

export default function MessagePage() {
  const [id, now] = [useRouteId(), useNow()];
  const message = useMessages().find((candidate) => candidate.id === id);
  const unread = message?.read === false;
  useEffect(() => {
    if (unread) markRead(id);
  }, [id, unread]);

  return (
    <Screen title={t('messages.title')}>
      {message ? (
        <Card>
          <Text variant="heading" level={2}>
            {message.title}
          </Text>
          <Text colour="muted">{joined([message.facility.name, spokenMoment(Date.parse(message.sentAt), now)])}</Text>
          <Divider />
          <Text selectable>{message.body}</Text>
        </Card>
      ) : (
        <MissingCard />
      )}
    </Screen>
  );
}
