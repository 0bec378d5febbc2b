import { randomInt } from 'node:crypto';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B. */
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

export const newInviteCode = () =>
  Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
