import { Linking } from 'react-native';
import { useServerConfig } from '@/hooks/use-server-config';
import { t } from '@/i18n';
import { serverAddress } from '@/platform/server-address';
import { Button } from '../button';

/** A trial sends no real mail. */
export function MailboxLink() {
  if (!useServerConfig()?.mailbox) return null;
  return (
    <Button
      kind="quiet"
      icon="mail-open-outline"
      label={t('auth.mailbox')}
      onPress={() => Linking.openURL(`${serverAddress}/mailbox`)}
    />
  );
}
