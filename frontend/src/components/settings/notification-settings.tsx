import { type Prefs, REMINDER_HOURS } from '@rehab-sport/contract';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import type { PushGateway } from '@/push/gateway';
import { savePrefs, switchOn, usePermission } from '@/push/registration';
import { Button } from '../button';
import { Card, Divider } from '../card';
import { FailureNotice, Notice } from '../notice';
import { Pills } from '../pills';
import { Text } from '../text';
import { Toggle } from '../toggle';

export function NotificationSettings({ gateway, prefs }: { gateway: PushGateway; prefs: Prefs }) {
  const on = usePermission(({ granted }) => granted) && prefs.enabled;
  const [denied, setDenied] = useState(false);
  const { failure, run } = useTask();
  const save = (change: Partial<Prefs>) => run(() => savePrefs({ ...prefs, ...change }));
  const flip = (wanted: boolean) =>
    wanted ? run(async () => setDenied(!(await switchOn(gateway, prefs)))) : save({ enabled: false });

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
