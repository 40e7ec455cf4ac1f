import { router } from 'expo-router';
import { LinkCard } from '@/components/card';
import { badgeOf, ProgrammeSummary } from '@/components/programmes/programme-summary';
import { TabScreen } from '@/components/screen';
import { MissingCard, StateCard } from '@/components/state-card';
import { Text } from '@/components/text';
import { type ShownProgramme, useProgrammes } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { useIsLoaded } from '@/stores/synced';
import { progressText } from '@/utils/programme-texts';
import { joined } from '@/utils/wording';

function Section({ title, programmes }: { title: string; programmes: ShownProgramme[] }) {
  if (programmes.length === 0) return null;
  return (
    <>
      <Text variant="cardTitle" level={2}>
        {title}
      </Text>
      {programmes.map((programme) => (
        <LinkCard
          key={programme.id}
          label={joined(
            [
              t(`programme.${programme.type}`),
              programme.link.title,
              progressText(programme),
              badgeOf(programme)?.label,
            ],
            ', ',
          )}
          onPress={() => router.navigate({ pathname: '/programme/[id]', params: { id: programme.id } })}
        >
          <ProgrammeSummary programme={programme} />
        </LinkCard>
      ))}
    </>
  );
}

export default function Programmes() {
  const [loaded, programmes] = [useIsLoaded(), useProgrammes()];
  return (
    <TabScreen title={t('tabs.programmes')}>
      {!loaded && <MissingCard />}
      {loaded && programmes.length === 0 && (
        <StateCard icon="document-text-outline" title={t('programme.empty')} text={t('programme.emptyHint')} />
      )}
      <Section title={t('programme.current')} programmes={programmes.filter(({ state }) => state === 'active')} />
      <Section title={t('programme.past')} programmes={programmes.filter(({ state }) => state !== 'active')} />
    </TabScreen>
  );
}
