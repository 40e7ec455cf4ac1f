import type { Link } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { joined } from '@/utils/wording';

export interface NamedLink extends Link {
  /** The same for all links of one person. */
  person: string;
  /** That person's name, if the account has several people. */
  whose: string | undefined;
  /** The facility, with the name where there is one. */
  title: string;
}

const nameOf = ({ label }: Link) => label?.trim().toLowerCase() ?? '';

/** Links with the same name, or with none, are one person. Two links at one facility are always two. */
export function nameLinks(links: Link[]): NamedLink[] {
  const hasNamesake = (link: Link) =>
    links.some((other) => other !== link && other.facility.id === link.facility.id && nameOf(other) === nameOf(link));
  const personOf = (link: Link) => (hasNamesake(link) ? `link ${link.id}` : `name ${nameOf(link)}`);
  const several = new Set(links.map(personOf)).size > 1;

  function nameFor(link: Link) {
    const theirs = links.filter((other) => personOf(other) === personOf(link));
    const label = theirs[0]?.label;
    if (label && !hasNamesake(link)) return label;
    const numbers = new Set(theirs.map(({ participantRef }) => participantRef));
    return joined([label, t('week.participantNumber', { ref: [...numbers].join(' / ') })], ' ');
  }

  return links.map((link) => {
    const whose = several ? nameFor(link) : undefined;
    return { ...link, person: personOf(link), whose, title: joined([link.facility.name, whose ?? link.label]) };
  });
}
