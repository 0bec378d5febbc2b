import {
  TABLE_COLUMNS,
  TABLE_LIMITS,
  type ImportInput,
  type TableColumn,
} from '../api/endpoints/tables';
import { LONGEST_ROW, rowsOf, type Row } from './csv';
import { findLayout, type Layout } from './layout';
import type { LineProblem } from './line-problems';

/** Why nothing of a text can be read. */
export type TableFault =
  'table_workbook' | 'table_encoding' | 'table_empty' | 'table_large';

type Source = Pick<ImportInput, 'kind' | 'text' | 'columns' | 'hasHeader'>;

/** How the zip files of today's spreadsheets start, and Excel's older files, read as UTF-8. */
const WORKBOOK_STARTS = ['PK\x03\x04', '\ufffd\ufffd\x11'];

export class Table {
  constructor(
    readonly layout: Layout,
    /** Those below the header. */
    readonly rows: Row[],
  ) {}

  has(column: TableColumn): boolean {
    return this.layout.meanings.includes(column);
  }

  cell({ cells }: Row, column: TableColumn): string {
    return cells[this.layout.meanings.indexOf(column)] ?? '';
  }

  /** Set for a row whose cells cannot be trusted to stand in their columns. */
  damageOf({ cells, source }: Row): LineProblem | undefined {
    if (source.length >= LONGEST_ROW) return { code: 'row_long' };
    const width = this.layout.header?.cells.length ?? TABLE_LIMITS.columns;
    const value = cells.slice(width).find(Boolean);
    return value ? { code: 'row_wide', value } : undefined;
  }

  /** A table of its own that holds only these rows. */
  textOf(rows: Row[]): string {
    const { header } = this.layout;
    if (rows.length === 0) return '';
    return (header ? [header, ...rows] : rows)
      .map(({ source }) => source)
      .join('\n');
  }
}

function chosenLayout(text: string, source: Source): Layout {
  const { kind, columns, hasHeader } = source;
  const found = findLayout(text, kind, hasHeader);
  const known: readonly TableColumn[] = TABLE_COLUMNS[kind];
  const width = found.header?.cells.length ?? found.meanings.length;
  const meanings = Array.from({ length: width }, (_, index) => {
    const meaning = (columns ?? found.meanings)[index];
    return meaning && known.includes(meaning) ? meaning : null;
  });
  return { ...found, meanings, isGuess: found.isGuess && !columns };
}

/** `pause` is awaited after each row, so that a server can answer others meanwhile. */
export async function readTable(
  source: Source,
  pause: () => Promise<void> | void = () => {},
): Promise<Table | TableFault> {
  if (WORKBOOK_STARTS.some((start) => source.text.startsWith(start)))
    return 'table_workbook';
  if (source.text.includes('\ufffd') || source.text.includes('\0'))
    return 'table_encoding';
  const text = source.text.replace(/\r\n?/g, '\n').replaceAll('\ufeff', '');
  await pause();
  const layout = chosenLayout(text, source);
  const { header } = layout;
  const rows: Row[] = [];
  for (const row of rowsOf(text, layout.separator)) {
    await pause();
    if (!row.cells.some(Boolean)) continue;
    // Lists that were pasted one after another repeat their header.
    if (header && (row.line < header.line || row.source === header.source))
      continue;
    if (rows.push(row) > TABLE_LIMITS.rows) return 'table_large';
  }
  return rows.length > 0 || header ? new Table(layout, rows) : 'table_empty';
}
