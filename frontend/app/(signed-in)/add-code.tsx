import { APP_CODE_LENGTH, isAppCode } from '@rehab-sport/contract';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { facilities } from '@/services/api';
import { sync } from '@/services/sync';
import { useOffline } from '@/stores/connection';
import { report } from '@/stores/view';
import { goToAppointments } from '@/utils/navigation';

export default function AddCode() {
  const offline = useOffline();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ code }) =>
    run(async () => {
      const { link, programmeCount } = await facilities.redeemCode(code);
      await sync();
      report('success', t('code.linked', { facility: link.facility.name, count: programmeCount }));
      goToAppointments();
    }),
  );

  return (
    <Screen title={t('code.title')}>
      <Card role="form">
        <Text>{t('code.text')}</Text>
        <Field
          control={control}
          name="code"
          label={t('code.label')}
          icon="key-outline"
          hint={t('code.hint', { length: APP_CODE_LENGTH })}
          check={(text) => (isAppCode(text) ? undefined : t('code.malformed', { length: APP_CODE_LENGTH }))}
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={() => void submit()}
        />
        {offline ? <Notice tone="info" text={t('app.needsInternet')} /> : <FailureNotice failure={failure} />}
        <Button label={t('code.submit')} busy={busy} disabled={offline} onPress={submit} />
      </Card>
    </Screen>
  );
}
