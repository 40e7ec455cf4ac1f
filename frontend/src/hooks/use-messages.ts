import { useMemo } from 'react';
import { linkOf } from '@/schedule/bookings';
import { useLinks, useSynced } from '@/stores/synced';

/** Newest first. `whose` is set for a personal one, if several people share the account. */
export function useMessages() {
  const messages = useSynced(({ data }) => data?.messages);
  const links = useLinks();
  return useMemo(() => {
    const shown = (messages ?? []).flatMap((message) => {
      const { facilityId, participantRef } = message;
      const personal = participantRef === null ? undefined : linkOf(links, { facilityId, participantRef });
      const facility = links.find((link) => link.facility.id === facilityId)?.facility;
      return facility ? [{ ...message, facility, whose: personal?.whose, sent: Date.parse(message.sentAt) }] : [];
    });
    return shown.sort((a, b) => b.sent - a.sent || (a.id < b.id ? -1 : 1));
  }, [messages, links]);
}

export type ShownMessage = ReturnType<typeof useMessages>[number];
