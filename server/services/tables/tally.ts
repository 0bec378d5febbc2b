import type { ImportQuestion, ImportReport, Locale } from '@barbershop/core';
import {
  lineMessage,
  type Line,
  type LineProblem,
  type Row,
  type Table,
} from '@barbershop/core/tables';

const EXAMPLES = 3;
const LONGEST_SHOWN_CELL = 60;
/** A column's example is its first filled cell among this many rows. */
const EXAMPLE_ROWS = 50;

/** What has become of a table's rows. */
export class Tally {
  readonly counts = { added: 0, existing: 0, leftOut: 0, newClients: 0 };
  readonly offers = { overtime: 0, useMemberships: 0, fillIn: 0 };
  unclearDate: string | null = null;
  private readonly examples: ImportReport['examples'] = [];
  private readonly messages = new Map<Row, string>();
  private readonly questions = new Map<string, ImportQuestion>();

  constructor(
    private readonly table: Table,
    private readonly locale: Locale,
  ) {}

  list(row: Row, ...problems: LineProblem[]): void {
    if (problems.length === 0) return;
    const worded = problems.map((each) => lineMessage(each, this.locale));
    this.messages.set(row, worded.join('. '));
  }

  added({ row, losses }: Line, facts: () => (string | null | undefined)[]) {
    this.counts.added++;
    this.list(row, ...losses);
    if (this.examples.length === EXAMPLES) return;
    const text = facts().filter(Boolean).join(' · ');
    this.examples.push({ line: row.line, text });
  }

  existing({ row, losses }: Line): void {
    this.counts.existing++;
    this.list(row, ...losses);
  }

  ask(question: Omit<ImportQuestion, 'lines'>): void {
    const id = `${question.about} ${question.key}`;
    const asked = this.questions.get(id) ?? { ...question, lines: 0 };
    asked.lines++;
    this.questions.set(id, asked);
  }

  report(): ImportReport {
    const { rows, layout } = this.table;
    const listed = rows.filter((row) => this.messages.has(row));
    const first = rows.slice(0, EXAMPLE_ROWS);
    const shown = (row: Row | undefined, index: number) =>
      row?.cells[index]?.slice(0, LONGEST_SHOWN_CELL) ?? '';
    return {
      ...this.counts,
      problems: listed.map((row) => ({
        line: row.line,
        message: this.messages.get(row) ?? '',
      })),
      problemText: this.table.textOf(listed),
      examples: this.examples,
      headerLine: layout.header?.line ?? null,
      columns: layout.meanings.map((meaning, index) => ({
        heading: shown(layout.header, index),
        example: shown(
          first.find(({ cells }) => cells[index]),
          index,
        ),
        meaning,
      })),
      unclearDate: this.unclearDate,
      questions: [...this.questions.values()],
      offers: this.offers,
    };
  }
}
