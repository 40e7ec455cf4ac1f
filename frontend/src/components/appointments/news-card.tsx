import { useOpenStep } from '@/hooks/use-news';
import { fieldChanges, newsHeadline, notesOf } from '@/schedule/history';
import { isCallOff, type Step } from '@/schedule/last-seen';
import { useNow } from '@/stores/clock';
import { joined } from '@/utils/wording';
import { LinkCard } from '../card';
import { Text } from '../text';
import { StepDetails } from './history';

export function NewsCard({ step }: { step: Step }) {
  const [now, openStep] = [useNow(), useOpenStep()];
  const headline = newsHeadline(step, now);
  const what = joined([step.before.title, step.appointment.link.facility.name]);
  // The headline has the times, and the details of what does not take place no longer matter.
  const rest = { ...step, differing: isCallOff(step) ? [] : step.differing.filter((field) => field !== 'startsAt') };
  const details = [...fieldChanges(rest, now).map(({ spoken }) => spoken), ...notesOf(step)];
  return (
    <LinkCard label={joined([headline, what, ...details], ', ')} onPress={() => openStep(step)}>
      <Text variant="cardTitle" colour={isCallOff(step) ? 'red' : 'ink'}>
        {headline}
      </Text>
      <Text colour="muted">{what}</Text>
      <StepDetails step={rest} now={now} />
    </LinkCard>
  );
}
