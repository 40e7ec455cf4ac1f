import { router } from 'expo-router';
import { t } from '@/i18n';
import { useOffline } from '@/stores/connection';
import { Button } from '../button';

export function AddCodeButton() {
  return (
    <Button icon="key" label={t('code.title')} disabled={useOffline()} onPress={() => router.navigate('/add-code')} />
  );
}
