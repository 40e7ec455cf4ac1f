import { useMemo } from 'react';
import { t } from '@/i18n';
import type { NamedLink } from '@/schedule/people';
import type { Filter } from '@/schedule/week-plan';
import { useLinks } from '@/stores/synced';
import { setFilter, useView } from '@/stores/view';
import { joined } from '@/utils/wording';
import { Pills } from '../pills';

/** Names by id. One alone is no choice. */
function choicesOf(links: NamedLink[], entry: (link: NamedLink) => [string, string]) {
  const choices = new Map<string | undefined, string>(links.map(entry));
  if (choices.size === 1) choices.clear();
  return choices;
}

/** What she chose, as far as it is still on offer. */
export function useFilter() {
  const [links, chosen] = [useLinks(), useView((view) => view.filter)];
  return useMemo(() => {
    const facilities = choicesOf(links, ({ facility }) => [facility.id, facility.name]);
    const people = choicesOf(links, ({ person, whose = '' }) => [person, whose]);
    const filter: Filter = {
      facilityId: facilities.has(chosen?.facilityId) ? chosen?.facilityId : undefined,
      person: people.has(chosen?.person) ? chosen?.person : undefined,
    };
    return { facilities, people, filter, name: joined([facilities.get(filter.facilityId), people.get(filter.person)]) };
  }, [links, chosen]);
}

export function WeekFilter() {
  const { facilities, people, filter } = useFilter();
  const rows = [
    { field: 'facilityId', choices: facilities, label: t('week.facility'), all: t('week.all') },
    { field: 'person', choices: people, label: t('week.person'), all: t('week.everyone') },
  ] as const;
  return rows
    .filter(({ choices }) => choices.size > 0)
    .map(({ field, choices, label, all }) => (
      <Pills
        key={field}
        onGround
        label={label}
        options={[{ value: undefined, label: all }, ...[...choices].map(([value, name]) => ({ value, label: name }))]}
        chosen={filter[field]}
        onChoose={(value) => setFilter({ ...filter, [field]: value })}
      />
    ));
}
