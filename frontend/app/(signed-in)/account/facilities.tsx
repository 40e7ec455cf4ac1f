import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Fact } from '@/components/lines';
import { Screen } from '@/components/screen';
import { AddCodeButton } from '@/components/settings/add-code-button';
import { t } from '@/i18n';
import { useOffline } from '@/stores/connection';
import { useLinks } from '@/stores/synced';
import { joined } from '@/utils/wording';

export default function Facilities() {
  const [links, offline] = [useLinks(), useOffline()];
  return (
    <Screen title={t('settings.facilities')}>
      {links.map(({ id, title, facility, participantRef }) => (
        <Card key={id} role="group" aria-label={title}>
          <Fact
            icon="business"
            title={title}
            text={joined(
              [facility.address, facility.phonePublic, t('week.participantNumber', { ref: participantRef })],
              '\n',
            )}
          />
          <Button
            kind="outline"
            label={t('facilities.name')}
            disabled={offline}
            onPress={() => router.navigate({ pathname: '/account/name-link', params: { id } })}
          />
          <Button
            kind="caution"
            label={t('facilities.remove')}
            disabled={offline}
            onPress={() => router.navigate({ pathname: '/account/remove-link', params: { id } })}
          />
        </Card>
      ))}
      <Card>
        <AddCodeButton />
      </Card>
    </Screen>
  );
}
