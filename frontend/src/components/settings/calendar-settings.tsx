import { useState } from 'react';
import { Linking } from 'react-native';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { accounts } from '@/services/api';
import { storeAgreed } from '@/services/sync';
import { Button } from '../button';
import { Card } from '../card';
import { FailureNotice, Notice } from '../notice';
import { Text } from '../text';
import { Toggle } from '../toggle';

function Address({ url }: { url: string }) {
  const { failure, run } = useTask();
  // With this scheme a calendar app subscribes, where it would import an https address once.
  const open = () => run(() => Linking.openURL(url.replace(/^https?:/, 'webcal:')));
  return (
    <>
      <Notice tone="success" text={t('calendar.ready')} />
      <Button icon="calendar" label={t('calendar.open')} onPress={open} />
      {failure ? <Notice tone="info" text={t('calendar.noApp')} /> : null}
      <Text>{t('calendar.byHand')}</Text>
      <Text selectable variant="strong" android_hyphenationFrequency="none">
        {url}
      </Text>
    </>
  );
}

/** The server keeps only a hash of the address, so it is shown once, and a lost one is replaced. */
export function CalendarSettings({ on }: { on: boolean }) {
  const [url, setUrl] = useState<string>();
  const { busy, failure, run } = useTask();
  const subscribe = (hasCalendar: boolean) =>
    run(async () => {
      setUrl(undefined);
      if (hasCalendar) setUrl(await accounts.startCalendar());
      else await accounts.endCalendar();
      storeAgreed('account', (account) => ({ ...account, hasCalendar }));
    });

  return (
    <Card>
      <Text>{t('calendar.intro')}</Text>
      <Text variant="strong">{t('calendar.caution')}</Text>
      <Toggle role="switch" label={t('calendar.master')} on={on} onChange={subscribe} />
      {busy && <Text colour="muted">{t('app.loading')}</Text>}
      <FailureNotice failure={failure} />
      {on && url ? <Address url={url} /> : null}
      {on && !url && !busy && (
        <>
          <Text colour="muted">{t('calendar.renewHint')}</Text>
          <Button kind="outline" label={t('calendar.renew')} onPress={() => subscribe(true)} />
        </>
      )}
    </Card>
  );
}
