import { useState } from 'react';
import { Button } from '@/components/button';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useRouteId } from '@/hooks/use-route-id';
import { useTask } from '@/hooks/use-task';
import { t } from '@/i18n';
import { facilities } from '@/services/api';
import { codeOf } from '@/services/failure';
import { storeAgreed } from '@/services/sync';
import { useLinks } from '@/stores/synced';
import { goBack } from '@/utils/navigation';

export default function RemoveLink() {
  const id = useRouteId();
  const [facility] = useState(useLinks().find((link) => link.id === id)?.title);
  const { busy, failure, run } = useTask();
  const remove = () =>
    run(async () => {
      await facilities.removeLink(id).catch((error: unknown) => {
        // An earlier tap, whose reply was lost, may have removed it.
        if (codeOf(error) !== 'not_found') throw error;
      });
      storeAgreed('links', (links) => links.filter((link) => link.id !== id));
      goBack();
    });

  return (
    <Sheet destructive icon="business" title={t('facilities.removeQuestion')}>
      <Text centred>{t('facilities.removeText', { facility })}</Text>
      <FailureNotice failure={failure} />
      <Button kind="danger" label={t('facilities.remove')} busy={busy} onPress={remove} />
      <Button kind="outline" label={t('facilities.keep')} onPress={goBack} />
    </Sheet>
  );
}
