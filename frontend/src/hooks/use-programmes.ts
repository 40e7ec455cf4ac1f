import { type Programme, type ProgrammeStanding, programmeStanding } from '@rehab-sport/contract';
import { useMemo } from 'react';
import { linkOf } from '@/schedule/bookings';
import type { NamedLink } from '@/schedule/people';
import { useNow } from '@/stores/clock';
import { useLinks, useSynced } from '@/stores/synced';
import { germanDay } from '@/utils/calendar';

export type ShownProgramme = Programme & ProgrammeStanding & { link: NamedLink; begun: boolean };

/** Their standing is worked out for today, since the cache may be days old. */
export function useProgrammes(): ShownProgramme[] {
  const programmes = useSynced(({ data }) => data?.programmes);
  const links = useLinks();
  const today = germanDay(useNow());
  return useMemo(
    () =>
      (programmes ?? []).flatMap((programme) => {
        const link = linkOf(links, programme);
        if (!link) return [];
        const standing = programmeStanding(programme, link.facility.expiryWarnDays, today);
        return [{ ...programme, ...standing, link, begun: programme.validFrom <= today }];
      }),
    [programmes, links, today],
  );
}

export const useProgramme = (id: string) => useProgrammes().find((programme) => programme.id === id);
