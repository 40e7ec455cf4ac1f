import { router } from 'expo-router';
import { LinkCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { TabScreen } from '@/components/screen';
import { MissingCard, StateCard } from '@/components/state-card';
import { Text } from '@/components/text';
import { useMessages } from '@/hooks/use-messages';
import { t } from '@/i18n';
import { useNow } from '@/stores/clock';
import { useIsLoaded } from '@/stores/synced';
import { joined, spokenMoment } from '@/utils/wording';

export default function Messages() {
  const [loaded, messages, now] = [useIsLoaded(), useMessages(), useNow()];
  return (
    <TabScreen title={t('tabs.messages')}>
      {!loaded && <MissingCard />}
      {loaded && messages.length === 0 && (
        <StateCard icon="chatbubbles-outline" title={t('messages.empty')} text={t('messages.emptyHint')} />
      )}
      {messages.map(({ id, title, facility, sentAt, read }) => {
        const origin = joined([facility.name, spokenMoment(Date.parse(sentAt), now)]);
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
    </TabScreen>
  );
}
