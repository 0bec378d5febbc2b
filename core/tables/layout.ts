/** Finds a table's separator, its header and what its columns mean. */
import { maxBy } from 'es-toolkit/array';
import {
  TABLE_LIMITS,
  type TableColumn,
  type TableKind,
} from '../api/endpoints/tables';
import { SEPARATORS, rowsOf, type Row } from './csv';
import { meaningsOfHeader, type Meanings } from './headings';

export interface Layout {
  separator: string;
  header: Row | undefined;
  meanings: Meanings;
  /** True when no heading was known, and the meanings come from the cells. */
  isGuess: boolean;
}

/** A title may stand above the header, but not at any length. */
const OPENING = { rows: 25, characters: 30_000 };

const LOOKS: [TableColumn, RegExp][] = [
  ['email', /^[^\s@]+@[^\s@]+$/],
  ['date', /^\d{1,4}([./-])\d\d?\1\d{1,4}(?![\d./-])/],
  ['time', /^\d\d?[:.]\d\d(?![\d.])/],
  ['phone', /^['+(]*\d[\d ()-]{7,}$/],
];

const isValue = (cell: string) => LOOKS.some(([, look]) => look.test(cell));
const holdsValue = ({ cells }: Row) => cells.some(isValue);
const countOf = (items: unknown[]) => items.filter(Boolean).length;

function openingOf(text: string, separator: string) {
  const rows: Row[] = [];
  for (const row of rowsOf(text.slice(0, OPENING.characters), separator)) {
    const cells = row.cells.slice(0, TABLE_LIMITS.columns);
    if (rows.push({ ...row, cells }) === OPENING.rows) break;
  }
  return { separator, rows };
}

/** One known word makes a header only where nothing but a title stands above it. */
function headersIn(
  { separator, rows }: ReturnType<typeof openingOf>,
  kind: TableKind,
): Layout[] {
  return rows.flatMap((header, index) => {
    const meanings = meaningsOfHeader(header.cells, kind);
    const isFirst = rows
      .slice(0, index)
      .every(({ cells }) => countOf(cells) <= 1);
    return !holdsValue(header) && countOf(meanings) > (isFirst ? 0 : 1)
      ? { separator, header, meanings, isGuess: false }
      : [];
  });
}

function meaningsOfCells(rows: Row[], kind: TableKind): Meanings {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const meanings: Meanings = Array.from({ length: width }, () => null);
  const looks = [...LOOKS, ['name', /^\p{L}[^\d@]*$/u] as const].filter(
    ([column]) => kind === 'bookings' || !['date', 'time'].includes(column),
  );
  for (const [column, look] of looks) {
    const index = meanings.findIndex((taken, index) => {
      const filled = rows.flatMap(({ cells }) => cells[index] || []);
      const alike = filled.filter((cell) => look.test(cell));
      return !taken && alike.length > filled.length / 2;
    });
    if (index >= 0) meanings[index] = column;
  }
  return meanings;
}

export function findLayout(
  text: string,
  kind: TableKind,
  hasHeader?: boolean,
): Layout {
  const openings = SEPARATORS.map((separator) => openingOf(text, separator));
  const best = maxBy(
    openings.flatMap((opening) => headersIn(opening, kind)),
    // The right separator wins a tie by giving more cells.
    ({ meanings }) =>
      countOf(meanings) * TABLE_LIMITS.columns + meanings.length,
  );
  if (best && hasHeader !== false) return best;

  const { separator, rows } = maxBy(openings, (opening) =>
    countOf(opening.rows.map(({ cells }) => cells.length > 1)),
  ) ?? { separator: '\t', rows: [] };
  const isHeaded = hasHeader ?? rows.findIndex(holdsValue) > 0;
  return {
    separator,
    header: isHeaded ? rows[0] : undefined,
    meanings: meaningsOfCells(rows.slice(isHeaded ? 1 : 0), kind),
    isGuess: true,
  };
}
