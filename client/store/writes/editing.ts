import { i18n } from '@/i18n';
import { asApiError, type ApiError } from '@/services/http';

type Fields = Record<string, unknown>;

export interface Versioned {
  version: number;
}

export interface EditSettings<Edited extends Versioned = Versioned> {
  /** Read once, when the screen opens. Left out for a new record. */
  record?: Edited;
  /** The body of an untouched form, where that is spelled differently from the record. */
  untouched?: object;
  /** Words another device's value, for the fields that are not plain text or numbers. */
  describe?: { [Name in keyof Edited]?: (value: Edited[Name]) => unknown };
  /** Fields that make sense only as one, such as a start and an end. */
  together?: (keyof Edited & string)[];
}

/** The order of ids, of hours and of keys carries no meaning. */
function canonical(value: unknown): string {
  if (typeof value !== 'object' || value === null) return `${value ?? ''}`;
  const parts = Array.isArray(value)
    ? value.map(canonical)
    : Object.entries(value).map(([name, inner]) => name + canonical(inner));
  return JSON.stringify(parts.sort());
}

const differ = (a: Fields, b: Fields, name: string) =>
  canonical(a[name]) !== canonical(b[name]);

/** One record being edited on a screen, while other devices may edit it too. */
export class Editing {
  /** The server's values that the user knows of, with their version. */
  private known: Fields;
  private untouched: Fields;
  private readonly describe: Partial<Record<string, (value: never) => unknown>>;
  private readonly together: string[];

  constructor(settings: {
    record?: Versioned;
    untouched?: object;
    describe?: object;
    together?: string[];
  }) {
    this.known = { ...settings.record };
    this.untouched = { ...settings.record, ...settings.untouched };
    this.describe = { ...settings.describe };
    this.together = settings.together ?? [];
  }

  /** Sends the changed fields. It passes a newer version only if that left those fields alone. */
  async save<Answer>(
    body: Fields,
    send: (changes: Fields, version: unknown) => Promise<Answer>,
  ): Promise<Answer> {
    const changes = this.changesIn(body);
    for (let { version } = this.known; ;) {
      try {
        const answer = await send(changes, version);
        this.learn({ ...changes, ...answer }, Object.keys(changes));
        this.untouched = { ...this.untouched, ...changes };
        return answer;
      } catch (failure) {
        const { code, current } = asApiError(failure);
        if (code !== 'stale' || !current) throw failure;
        this.refuseClashes(changes, current);
        version = current.version;
      }
    }
  }

  private changesIn(body: Fields): Fields {
    const isChanged = (name: string) =>
      body[name] !== undefined && differ(body, this.untouched, name);
    const drawnIn = this.together.some(isChanged) ? this.together : [];
    return Object.fromEntries(
      Object.entries(body).filter(
        ([name]) => isChanged(name) || drawnIn.includes(name),
      ),
    );
  }

  private refuseClashes(changes: Fields, current: Fields) {
    const clashes = Object.keys(changes).filter(
      (name) =>
        differ(current, this.known, name) && differ(current, changes, name),
    );
    if (clashes.length === 0) return;
    this.learn(current, clashes);
    throw {
      code: 'stale',
      message: i18n.t('writes:clash'),
      fields: Object.fromEntries(
        clashes.map((name) => [name, this.wordingOf(name, current[name])]),
      ),
      current,
    } satisfies ApiError;
  }

  /** The version stays, so that a later save of any other field is still compared. */
  private learn(values: Fields, names: string[]) {
    const learnt = Object.fromEntries(
      names.map((name) => [name, values[name]]),
    );
    this.known = { ...this.known, ...learnt };
    this.untouched = { ...this.untouched, ...learnt };
  }

  private wordingOf(name: string, theirs: unknown) {
    const value = `${this.describe[name]?.(theirs as never) ?? theirs ?? ''}`;
    return value
      ? i18n.t('writes:changedTo', { value })
      : i18n.t('writes:cleared');
  }
}
