import { MissingPart } from '@/components/part-state';
import { ProgrammeDetail } from '@/components/programmes/programme-detail';
import { Screen } from '@/components/screen';
import { useProgramme } from '@/hooks/use-programmes';
import { useRouteId } from '@/hooks/use-route-id';
import { t } from '@/i18n';

export default function ProgrammePage() {
  const programme = useProgramme(useRouteId());
  return (
    <Screen title={t('programme.title')}>
      {programme ? <ProgrammeDetail programme={programme} /> : <MissingPart parts={['programmes']} />}
    </Screen>
  );
}
