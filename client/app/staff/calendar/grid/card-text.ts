/** What a booking's card says at its size: the client first, then the service, the marks, the time and the note. */
import type { IconName } from '@/components/icon';
import { SMALLEST_FONT, formsOfName, widthOf } from '../text-fit';

export interface CardFacts {
  name: string;
  /** Ways to name the services, from the longest to the short label. */
  services: string[];
  /** Stands for the status, so it is the last to go. */
  statusMarks: IconName[];
  otherMarks: IconName[];
  times: string;
  note: string | null;
}

interface Wording {
  name?: string;
  detail?: string;
  marks?: IconName[];
}

export type CardLine = Wording & { fontSize: number; mayOverflow?: true };

export const LINE_HEIGHT = 13;
/** From this width a card has room for more than a first name and a label. */
const ROOMY = 76;

const widthOfLine = ({ name = '', detail = '', marks = [] }: Wording) =>
  widthOf(name && detail ? `${name} ${detail}` : name + detail) +
  marks.length * 1.1 +
  (marks.length > 0 ? 0.2 : 0);

/** The first wording that fits, at no less than `smallest`. */
function firstFitting(
  wordings: Wording[],
  room: number,
  largest: number,
  smallest = largest,
): CardLine | undefined {
  for (const wording of wordings) {
    const fontSize = Math.min(largest, Math.floor(room / widthOfLine(wording)));
    if (fontSize >= smallest) return { ...wording, fontSize };
  }
  return undefined;
}

/** "Przemysław Nowak" as "Przemysław", "Przem.", "Prz." and "PN". */
function cutsOf(name: string): string[] {
  const words = name.split(' ').map((word) => [...word]);
  const [first = []] = words;
  return [
    first.join(''),
    ...[5, 3]
      .filter((length) => length + 1 < first.length)
      .map((length) => `${first.slice(0, length).join('')}.`),
    words
      .slice(0, 2)
      .map(([initial]) => initial)
      .join(''),
  ];
}

function oneLine(facts: CardFacts, room: number, size: number) {
  const { services, statusMarks } = facts;
  const marks = [...statusMarks, ...facts.otherMarks];
  const detail = services.at(-1);
  const [, short, first] = formsOfName(facts.name);
  const whole = [
    ...services.map((detail) => ({ name: facts.name, detail, marks })),
    { name: short, detail, marks },
  ];
  const cuts = cutsOf(facts.name);
  const tight = [
    { name: first, detail, marks },
    ...cuts.map((name) => ({ name, detail, marks: statusMarks })),
    ...cuts.map((name) => ({ name, marks: statusMarks })),
    { marks: statusMarks },
  ];
  return (
    firstFitting(whole, room, size) ??
    firstFitting(tight, room, size, SMALLEST_FONT)
  );
}

function manyLines(facts: CardFacts, room: number, size: number, rows: number) {
  const { services, statusMarks, times, note } = facts;
  const isRoomy = room >= ROOMY;
  const fit = (whole: Wording[], tight: Wording[]) =>
    (isRoomy ? firstFitting(whole, room, size) : undefined) ??
    firstFitting(tight, room, size, SMALLEST_FONT);
  const asNames = (names: string[]) => names.map((name) => ({ name }));
  const name = fit(
    asNames(formsOfName(facts.name)),
    asNames(cutsOf(facts.name)),
  );

  const marks = [...statusMarks, ...facts.otherMarks];
  const detail = services.at(-1);
  const service = fit(
    services.map((detail) => ({ detail, marks })),
    [
      ...marks.map((_, dropped) => ({
        detail,
        marks: marks.slice(0, marks.length - dropped),
      })),
      { detail, marks: rows > 2 ? [] : statusMarks },
      { marks: statusMarks },
    ],
  );
  const leftOver = marks.slice(service?.marks?.length);
  return [
    name,
    service,
    leftOver.length > 0 && { marks: leftOver, fontSize: size },
    isRoomy && firstFitting([{ detail: times }], room, size - 1),
    isRoomy &&
      note && {
        detail: note.replace(/\s+/g, ' '),
        fontSize: 11,
        mayOverflow: true as const,
      },
  ];
}

export function cardLines(
  facts: CardFacts,
  room: number,
  height: number,
): CardLine[] {
  if (height < SMALLEST_FONT) return [];
  const rows = Math.max(1, Math.floor((height - 1) / LINE_HEIGHT));
  const size = Math.min(room >= ROOMY ? 12 : 11, Math.round(height - 0.5));
  const lines =
    rows > 1
      ? manyLines(facts, room, size, rows)
      : [oneLine(facts, room, size)];
  return lines.flatMap((line) => line || []).slice(0, rows);
}
