/** How a service shows on a narrow card, unless the owner has chosen. */

export const SHORT_LABEL_LENGTH = 8;

/** Neighbours in this list are far apart in hue, since services take them in turn. */
export const SERVICE_COLORS = [
  'green',
  'blue',
  'orange',
  'purple',
  'pink',
  'teal',
  'brown',
  'slate',
] as const;

export type ServiceColor = (typeof SERVICE_COLORS)[number];

export interface ServiceLook {
  color: ServiceColor;
  label: string;
}

/** The word that tells a service apart comes first: "Kids' cut" is "Kids". */
const TRADE_WORDS: [RegExp, string][] = [
  [/\b(kid|child|junior)/i, 'Kids'],
  [/\bdziec/i, 'Dzieci'],
  [/\b[ck]ombo/i, 'Combo'],
  [/\bfade/i, 'Fade'],
  [/\bbuzz/i, 'Buzz'],
  [/\bshav/i, 'Shave'],
  [/\bbeard/i, 'Beard'],
  [/\bbrod/i, 'Broda'],
  [/\bkolor/i, 'Kolor'],
  [/\b(hair)?cut\b/i, 'Cut'],
  [/\bstrzy[żz]/i, 'Włosy'],
];

const JOINERS = /\s*[+&]\s*|\s+(?:and|i|oraz)\s+/i;
const LONGEST_WORD = SHORT_LABEL_LENGTH - 1;

const wordsOf = (name: string) => name.match(/[\p{L}\p{N}]+/gu) ?? [name];

const initialOf = ([first = '']: string) => first.toUpperCase();

function shortened(word: string): string {
  const letters = [initialOf(word), ...[...word].slice(1)];
  return letters.length > LONGEST_WORD
    ? `${letters
        .slice(0, 5)
        .join('')
        .replace(/[aeiouy]$/, '')}.`
    : letters.join('');
}

const keyWordOf = (name: string) =>
  TRADE_WORDS.find(([pattern]) => pattern.test(name))?.[1] ??
  shortened(wordsOf(name).find((word) => word.length > 2) ?? name);

/** Best first. "Cut and beard" is "Cut+B". */
function labelsFor(name: string): string[] {
  const [main = name, second] = name.split(JOINERS).filter(Boolean);
  const key = keyWordOf(main);
  const pair = second && `+${initialOf(keyWordOf(second))}`;
  return [
    ...(pair ? [key + pair, initialOf(key) + pair] : [key]),
    ...wordsOf(name)
      .filter((word) => word.length > 1 && keyWordOf(word) !== key)
      .map(shortened),
  ].filter((label) => [...label].length <= SHORT_LABEL_LENGTH);
}

interface Named {
  name: string;
  color: ServiceColor | null;
  shortLabel: string | null;
}

/** Takes the salon's services in their order, so that a new one never changes an older one's look. */
export function withLooks<Service extends Named>(
  services: readonly Service[],
): (Service & { look: ServiceLook })[] {
  const taken = new Set(services.map(({ shortLabel }) => shortLabel));
  return services.map((service, index) => {
    const label =
      service.shortLabel ??
      labelsFor(service.name).find((candidate) => !taken.has(candidate)) ??
      `${initialOf(service.name)}${index + 1}`;
    taken.add(label);
    const color =
      service.color ?? SERVICE_COLORS[index % SERVICE_COLORS.length] ?? 'green';
    return { ...service, look: { color, label } };
  });
}
