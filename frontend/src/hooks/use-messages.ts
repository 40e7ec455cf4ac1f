import { useLinks, useSynced } from '@/stores/synced';

export function useMessages() {
  const messages = useSynced(({ data }) => data?.messages) ?? [];
  const readHere = useSynced(({ unsentReadMarks }) => unsentReadMarks);
  const links = useLinks();
  return messages.flatMap((message) => {
    const facility = links.find((link) => link.facility.id === message.facilityId)?.facility;
    return facility ? [{ ...message, facility, read: message.read || readHere.includes(message.id) }] : [];
  });
}

export type ShownMessage = ReturnType<typeof useMessages>[number];
