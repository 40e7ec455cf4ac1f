import { router } from 'expo-router';
import { LinkCard } from '@/components/card';
import { MissingPart, StalePart } from '@/components/part-state';
import { badgeOf, ProgrammeSummary } from '@/components/programmes/programme-summary';
import { TabScreen } from '@/components/screen';
import { StateCard } from '@/components/state-card';
import { Text } from '@/components/text';
import { type ShownProgramme, useProgrammes } from '@/hooks/use-programmes';
import { t } from '@/i18n';
import { useHasPart } from '@/stores/synced';
import { periodText, progressText, typeText } from '@/utils/programme-texts';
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
              typeText(programme),
              programme.link.title,
              periodText(programme),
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
  const [loaded, programmes] = [useHasPart('programmes'), useProgrammes()];
  // The one that she is using up stands first, and a follow-up after it.
  const current = programmes
    .filter(({ state }) => state === 'active')
    .sort((a, b) => a.validFrom.localeCompare(b.validFrom));
  return (
    <TabScreen title={t('tabs.programmes')}>
      {loaded ? <StalePart part="programmes" /> : <MissingPart parts={['programmes']} />}
      {loaded && programmes.length === 0 && (
        <StateCard icon="document-text-outline" title={t('programme.empty')} text={t('programme.emptyHint')} />
      )}
      <Section title={t('programme.current')} programmes={current} />
      <Section title={t('programme.past')} programmes={programmes.filter(({ state }) => state !== 'active')} />
    </TabScreen>
  );
}
