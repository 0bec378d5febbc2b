import type { ClientProfile } from '../api/records';
import type { Locale } from '../messages';

type Details = Pick<
  ClientProfile,
  'name' | 'phone' | 'email' | 'notes' | 'userId' | 'blocked' | 'mail'
>;

const ALSO = { en: 'Also:', pl: 'Także:' };

export const canMerge = (...pair: Pick<ClientProfile, 'userId'>[]) =>
  !pair.every(({ userId }) => userId);

/** The kept record after a merge. What has no room in it goes into its notes. */
export function mergedDetails(
  kept: Details,
  other: Details,
  locale: Locale,
): Details {
  const spare = (['name', 'phone', 'email'] as const).flatMap((field) => {
    const [own, theirs] = [kept[field], other[field]];
    return own && theirs && own.toLowerCase() !== theirs.toLowerCase()
      ? theirs
      : [];
  });
  const notes = new Set([kept.notes, other.notes]);
  if (spare.length > 0) notes.add(`${ALSO[locale]} ${spare.join(', ')}`);
  return {
    name: kept.name,
    phone: kept.phone ?? other.phone,
    email: kept.email ?? other.email,
    notes: [...notes].filter(Boolean).join('\n'),
    userId: kept.userId ?? other.userId,
    blocked: kept.blocked || other.blocked,
    mail: kept.mail && other.mail,
  };
}
