import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { LinkCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { MissingPart, StalePart } from '@/components/part-state';
import { TabScreen } from '@/components/screen';
import { StateCard } from '@/components/state-card';
import { Text } from '@/components/text';
import { useMessages } from '@/hooks/use-messages';
import { t } from '@/i18n';
import { useNow } from '@/stores/clock';
import { useHasPart } from '@/stores/synced';
import { originText } from '@/utils/message-texts';
import { joined } from '@/utils/wording';

const PAGE = 30;

export default function Messages() {
  const [loaded, messages, now] = [useHasPart('messages'), useMessages(), useNow()];
  const [shown, setShown] = useState(PAGE);
  return (
    <TabScreen title={t('tabs.messages')}>
      {loaded ? <StalePart part="messages" /> : <MissingPart parts={['messages']} />}
      {loaded && messages.length === 0 && (
        <StateCard icon="chatbubbles-outline" title={t('messages.empty')} text={t('messages.emptyHint')} />
      )}
      {messages.slice(0, shown).map((message) => {
        const { id, title, read } = message;
        const origin = originText(message, now);
        return (
          <LinkCard
            key={id}
            label={joined([!read && t('messages.unread'), title, origin], ', ')}
            onPress={() => router.navigate({ pathname: '/message/[id]', params: { id } })}
          >
            {!read && <Chip icon="mail-unread" label={t('messages.unread')} fill="amber" text="ink" />}
            <Text variant={read ? 'body' : 'cardTitle'}>{title}</Text>
            <Text variant="small" colour="muted">
              {origin}
            </Text>
          </LinkCard>
        );
      })}
      {messages.length > shown && (
        <Button kind="outline" label={t('messages.older')} onPress={() => setShown(shown + PAGE)} />
      )}
    </TabScreen>
  );
}
