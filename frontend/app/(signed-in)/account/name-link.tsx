import { LINK_LABEL_MAX_LENGTH } from '@rehab-sport/contract';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FailureNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useRouteId } from '@/hooks/use-route-id';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { facilities } from '@/services/api';
import { storeAgreed } from '@/services/sync';
import { useLinks } from '@/stores/synced';
import { goBack } from '@/utils/navigation';

export default function NameLink() {
  const id = useRouteId();
  const link = useLinks().find((candidate) => candidate.id === id);
  const { control, handleSubmit } = useForm({ defaultValues: { name: link?.label ?? '' } });
  const { busy, failure, run } = useTask();
  const submit = handleSubmit(({ name }) =>
    run(async () => {
      const label = name.trim() || null;
      await facilities.nameLink(id, label);
      storeAgreed('links', (links) => links.map((stored) => (stored.id === id ? { ...stored, label } : stored)));
      goBack();
    }),
  );

  return (
    <Screen title={t('facilities.name')}>
      <Card role="form">
        <Text variant="cardTitle">{link?.title}</Text>
        <Field
          control={control}
          name="name"
          label={t('facilities.nameLabel')}
          icon="person-outline"
          hint={t('facilities.nameHint')}
          maxLength={LINK_LABEL_MAX_LENGTH}
          autoCapitalize="words"
          onSubmitEditing={() => void submit()}
        />
        <FailureNotice failure={failure} />
        <Button label={t('app.save')} busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
