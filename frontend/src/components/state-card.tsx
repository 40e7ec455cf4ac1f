import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { catchUp } from '@/services/stay-in-sync';
import { useConnection } from '@/stores/connection';
import { type Colour, colours } from '@/theme';
import { goToAppointments } from '@/utils/navigation';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = PropsWithChildren<{ icon: IconName; colour?: Colour; title: string; text?: string }>;

/** Stands where content would, and says what to do next. */
export function StateCard({ icon, colour = 'deepTeal', title, text, children }: Props) {
  return (
    <Card>
      <View style={styles.centred}>
        <Icon name={icon} colour={colour} scale="huge" />
      </View>
      <Text variant="heading" level={2} centred>
        {title}
      </Text>
      {text ? (
        <Text colour="muted" centred>
          {text}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

export const LoadingCard = () => (
  <Card aria-busy>
    <ActivityIndicator aria-hidden size="large" color={colours.deepTeal} />
    <Text colour="muted" centred>
      {t('app.loading')}
    </Text>
  </Card>
);

export const FailedCard = ({ onRetry }: { onRetry(): void }) => (
  <StateCard icon="cloud-offline-outline" colour="red" title={t('app.loadFailed')} text={t('app.loadFailedHint')}>
    <Button label={t('app.retry')} icon="refresh" onPress={onRetry} />
  </StateCard>
);

/** For what the store does not have: still loading, failed, or, after a sync, gone. */
export function MissingCard() {
  const lastSync = useConnection((connection) => connection.lastSync);
  if (lastSync === 'none') return <LoadingCard />;
  if (lastSync !== 'done') return <FailedCard onRetry={() => void catchUp()} />;
  return (
    <StateCard icon="help-circle-outline" title={t('app.gone')}>
      <Button label={t('app.toAppointments')} onPress={goToAppointments} />
    </StateCard>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
