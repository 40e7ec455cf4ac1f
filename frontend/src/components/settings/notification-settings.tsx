import { type Prefs, REMINDER_HOURS } from '@rehab-sport/contract';
import { useState } from 'react';
import { Linking } from 'react-native';
import { t } from '@/i18n';
import type { PushGateway } from '@/push/gateway';
import { savePrefs, useShownPrefs } from '@/push/prefs';
import { switchOn, usePermission } from '@/push/registration';
import { Button } from '../button';
import { Card, Divider } from '../card';
import { FailureNotice, Notice } from '../notice';
import { Pills } from '../pills';
import { Text } from '../text';
import { Toggle } from '../toggle';

export function NotificationSettings({ gateway, prefs: saved }: { gateway: PushGateway; prefs: Prefs }) {
  const prefs = useShownPrefs(saved);
  const on = usePermission(({ granted }) => granted) && prefs.enabled;
  const [denied, setDenied] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  function attempt(work: Promise<unknown>) {
    setFailure(undefined);
    work.catch(setFailure);
  }
  const save = (choice: Partial<Prefs>) => attempt(savePrefs(choice));
  const flip = (wanted: boolean) =>
    wanted ? attempt(switchOn(gateway).then((granted) => setDenied(!granted))) : save({ enabled: false });

  return (
    <Card>
      <Toggle role="switch" label={t('push.master')} on={on} onChange={flip} />
      <Text colour="muted">{t('push.intro')}</Text>
      <FailureNotice failure={failure} />
      {denied && !on && (
        <>
          <Notice tone="warning" text={t('push.denied')} />
          <Button kind="outline" label={t('push.openSettings')} onPress={() => Linking.openSettings()} />
        </>
      )}
      {on && (
        <>
          <Divider />
          <Text variant="cardTitle">{t('push.lead')}</Text>
          <Pills
            label={t('push.lead')}
            options={REMINDER_HOURS.map((value) => ({ value, label: t('push.hours', { count: value }) }))}
            chosen={prefs.reminderHours}
            onChoose={(reminderHours) => save({ reminderHours })}
          />
          <Toggle
            role="switch"
            label={t('push.changes')}
            on={prefs.changes}
            onChange={(changes) => save({ changes })}
          />
          <Toggle
            role="switch"
            label={t('push.messages')}
            on={prefs.messages}
            onChange={(messages) => save({ messages })}
          />
        </>
      )}
    </Card>
  );
}
