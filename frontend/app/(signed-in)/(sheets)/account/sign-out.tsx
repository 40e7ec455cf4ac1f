import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { t } from '@/i18n';
import { signOut } from '@/services/account';
import { goBack } from '@/utils/navigation';

export default function SignOut() {
  return (
    <Sheet icon="log-out-outline" title={t('settings.signOutQuestion')}>
      <Text centred>{t('settings.signOutText')}</Text>
      <Button label={t('settings.signOut')} onPress={signOut} />
      <Button kind="outline" label={t('settings.stay')} onPress={goBack} />
    </Sheet>
  );
}
