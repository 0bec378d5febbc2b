/** Text to rows and back. */
import Papa from 'papaparse';
import { withoutInvisible } from '../input/invisible';

export interface Row {
  /** Where it starts in the text, from 1. */
  line: number;
  cells: string[];
  /** As it stands in the text. */
  source: string;
}

export const SEPARATORS = ['\t', ';', ',', '|'];

/** No row is read past this, so that a stray quote costs little. */
export const LONGEST_ROW = 20_000;

/** With the apostrophes that an earlier guard has put before it. */
const FORMULA = /^'*[=+\-@\t\r]/;

const tidy = (cell: string) =>
  withoutInvisible(cell)
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?='*[=+\-@\t\r])/, '');

function firstRow(text: string, delimiter: string, quoteChar = '"') {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    preview: 1,
    // The fast mode splits all of the text first.
    fastMode: false,
  });
  const source = text.slice(0, meta.cursor).replace(/\n$/, '');
  return { cells: data[0] ?? [], source, isSound: errors.length === 0 };
}

function rowAt(text: string, separator: string) {
  const quoted = firstRow(text, separator);
  if (quoted.isSound) return quoted;
  // A nickname in quotes, as pasted, would otherwise swallow the lines below it.
  const [line = ''] = text.split('\n', 1);
  return firstRow(line, separator, '\0');
}

/**
 * Reads one row at a time, so that the caller can pause. Empty lines are
 * skipped. The text's line ends must be `\n`.
 */
export function* rowsOf(text: string, separator: string): Generator<Row> {
  // Anything but white space, separators and empty quotes.
  const content = new RegExp(`[^\\s"${separator}]|(?<!")"(?!")|"""`, 'g');
  let line = 1;
  let offset = 0;
  const passTo = (end: number) => {
    for (; offset < end; offset++) if (text[offset] === '\n') line++;
    content.lastIndex = offset;
  };
  while (content.test(text)) {
    passTo(text.lastIndexOf('\n', content.lastIndex - 1) + 1);
    const { cells, source } = rowAt(
      text.slice(offset, offset + LONGEST_ROW),
      separator,
    );
    yield { line, cells: cells.map(tidy), source };
    const end = text.indexOf('\n', offset + source.length);
    if (end < 0) return;
    passTo(end + 1);
  }
}

/** Every cell is quoted, and one that starts like a formula stays text in a spreadsheet. */
export function writeRows(rows: string[][], separator: string): string {
  if (rows.length === 0) return '';
  const text = Papa.unparse(rows, {
    delimiter: separator,
    quotes: true,
    escapeFormulae: FORMULA,
  });
  return `${text}\r\n`;
}
