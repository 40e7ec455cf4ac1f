import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { reportCrash } from '@/services/crash-reports';
import { useConnection } from '@/stores/connection';
import { forgetSynced } from '@/stores/synced';
import { useView } from '@/stores/view';
import { colours, space } from '@/theme';
import { Button } from './button';
import { StateCard } from './state-card';

let crashedBefore = false;

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    hide();
    reportCrash(error);
  }, [error]);

  function startAgain() {
    // A second crash may come from the cached data itself. The first leaves it, since it cannot be fetched offline.
    if (crashedBefore) forgetSynced();
    crashedBefore = true;
    useView.setState({}, true);
    useConnection.setState({ lastSync: 'none' });
    void retry();
  }

  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.content}>
      <StateCard icon="bandage-outline" title={t('app.crashTitle')} text={t('app.crashText')}>
        <Button label={t('app.retry')} onPress={startAgain} />
      </StateCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colours.teal },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
});
