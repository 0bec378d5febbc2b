// Joiners are left alone: emoji and some scripts need them.
const INVISIBLE =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text pasted from a contact card or a chat often carries such marks. */
export const withoutInvisible = (text: string) => text.replace(INVISIBLE, '');
