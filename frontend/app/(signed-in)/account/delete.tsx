import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { deleteAccount } from '@/services/account';
import { codeOf } from '@/services/failure';

const CONFIRMING_WORDS = ['DELETE', 'LÖSCHEN'];

export default function DeleteAccount() {
  const { control, handleSubmit } = useForm({ defaultValues: { password: '', word: '' } });
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ password }) => run(() => deleteAccount(password)));

  return (
    <Screen title={t('settings.deleteAccount')}>
      <Card role="form">
        <Text>{t('deletion.text')}</Text>
        <PasswordField control={control} name="password" />
        <Field
          control={control}
          name="word"
          label={t('deletion.word')}
          icon="trash-outline"
          autoCapitalize="characters"
          autoComplete="off"
          check={(text) =>
            CONFIRMING_WORDS.includes(text.trim().toUpperCase()) ? undefined : t('deletion.wordMissing')
          }
        />
        {codeOf(failure) === 'wrong_credentials' ? (
          <Notice tone="error" text={t('errors.wrongPassword')} />
        ) : (
          <FailureNotice failure={failure} />
        )}
        <Button kind="danger" label={t('deletion.submit')} busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
