import { useEffect } from 'react';
import { Card, Divider } from '@/components/card';
import { MissingPart } from '@/components/part-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useMessages } from '@/hooks/use-messages';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';
import { markRead } from '@/services/marks';
import { useNow } from '@/stores/clock';
import { originText } from '@/utils/message-texts';

export default function MessagePage() {
  const [id, now] = [useRouteId(), useNow()];
  const message = useMessages().find(({ copies }) => copies.some((copy) => copy.id === id));
  useEffect(() => {
    if (message) markRead(message.copies);
  }, [message]);

  return (
    <Screen title={t('messages.title')}>
      {message ? (
        <Card>
          <Text variant="heading" level={2}>
            {message.title}
          </Text>
          <Text colour="muted">{originText(message, now)}</Text>
          <Divider />
          <Text selectable>{message.body}</Text>
        </Card>
      ) : (
        <MissingPart parts={['messages']} />
      )}
    </Screen>
  );
}
