import type { Message } from '@rehab-sport/contract';
import { useMemo } from 'react';
import type { NamedLink } from '@/schedule/people';
import { useLinks, useSynced } from '@/stores/synced';

/** Each recipient has a copy of a personal message. Those of people who share the account are shown as one. */
function groupCopies(messages: Message[]) {
  const groups = new Map<string, { message: Message; copies: Message[] }>();
  for (const message of messages) {
    const { id, participantRef, facilityId, sentAt, title, body } = message;
    const key = participantRef === null ? id : JSON.stringify([facilityId, sentAt, title, body]);
    groups.set(key, { message, copies: [...(groups.get(key)?.copies ?? []), message] });
  }
  return [...groups.values()];
}

function shownMessages(messages: Message[], links: NamedLink[]) {
  const shown = groupCopies(messages).flatMap(({ message: { id, facilityId, title, body, sentAt }, copies }) => {
    const atFacility = links.filter(({ facility }) => facility.id === facilityId);
    const facility = atFacility[0]?.facility;
    const names = atFacility
      .filter((link) => copies.some(({ participantRef }) => participantRef === link.participantRef))
      .flatMap(({ whose }) => whose ?? []);
    const read = copies.every((copy) => copy.read);
    return facility ? [{ id, title, body, sent: Date.parse(sentAt), facility, names: names.sort(), read, copies }] : [];
  });
  return shown.sort((a, b) => b.sent - a.sent || (a.id < b.id ? -1 : 1));
}

/** Newest first. A personal one has `names`, if several people share the account. */
export function useMessages() {
  const [messages, links] = [useSynced(({ data }) => data?.messages), useLinks()];
  return useMemo(() => shownMessages(messages ?? [], links), [messages, links]);
}

export type ShownMessage = ReturnType<typeof useMessages>[number];
