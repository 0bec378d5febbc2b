/** Input rules that several requests and forms share. */
import { z } from 'zod';
import { isCurrency } from '../input/currencies';
import { withoutInvisible } from '../input/invisible';
import { LOCALES, problem, type FieldProblem } from '../messages';
import { LIMITS } from '../rules/limits';
import { SHORT_LABEL_LENGTH } from '../rules/service-looks';
import { toIso } from '../time/dates';
import { isTimeZone } from '../time/zone';

const EMAIL_LENGTH = 254;

// PostgreSQL cannot store NUL or half of a surrogate pair.
const isStorable = (character: string) => {
  const code = character.codePointAt(0) ?? 0;
  if (code >= 0xd800 && code <= 0xdfff) return false;
  return code >= 0x20 || '\t\n\r'.includes(character);
};

const text = () =>
  z
    .string()
    .normalize('NFC')
    .trim()
    .refine(
      (value) => [...value].every(isStorable),
      problem('control_characters'),
    );

/** Counts characters as people do, so that an emoji is one and not two. */
const withLength = (schema: z.ZodString, max: number, name: FieldProblem) =>
  schema
    .refine((value) => value !== '' && [...value].length <= max, problem(name))
    .meta({ minLength: 1, maxLength: max });

/** One line: what was pasted around and between the words is tidied away. */
const line = () =>
  text().overwrite((value) =>
    withoutInvisible(value).replace(/\s+/g, ' ').trim(),
  );

const withoutSpaces = () =>
  line().overwrite((value) => value.replace(/[\s-]/g, ''));

/** Forms send an empty text for a field that was cleared. */
const clearable = (schema: z.ZodString) =>
  schema.transform((value) => value || null).nullable();

export const id = z.guid().toLowerCase();

export const ids = (max: number) =>
  z
    .array(id)
    .max(max)
    .overwrite((list) => [...new Set(list)]);

export const name = withLength(line(), LIMITS.nameLength, 'name_length');

export const reason = withLength(text(), LIMITS.reasonLength, 'reason_length');
export const notes = text().max(LIMITS.notesLength);
export const shortNote = clearable(
  text()
    .refine(
      (value) => [...value].length <= LIMITS.shortNoteLength,
      problem('note_length'),
    )
    .meta({ maxLength: LIMITS.shortNoteLength }),
);
export const shortLabel = clearable(line().max(SHORT_LABEL_LENGTH));
export const streetAddress = clearable(line().max(200));
export const SEARCH_LENGTH = EMAIL_LENGTH;
export const searchText = line().max(SEARCH_LENGTH);
export const opaqueText = (max: number) => text().min(1).max(max);

/** Wider than zod's own, which refuses `a&b@` and domains with accents. Without `%` and `!`, which ask for a relay. */
const EMAIL =
  /^[\w#$&'*+/=?^{|}~-]+(\.[\w#$&'*+/=?^{|}~-]+)*@([\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

// A phone's keyboard curls the apostrophe.
const address = line()
  .toLowerCase()
  .overwrite((value) => value.replace(/[‘’ʼ]/g, "'"))
  .max(EMAIL_LENGTH);

export const email = address
  .refine((value) => EMAIL.test(value), problem('email_format'))
  .meta({ format: 'idn-email' });

export const optionalEmail = clearable(
  address.refine(
    (value) => value === '' || EMAIL.test(value),
    problem('email_format'),
  ),
);

/** As typed. The server turns it into E.164 for the salon's country. */
export const optionalPhone = clearable(line().max(40, problem('phone_format')));

const utf8Length = (value: string) =>
  [...value].reduce((bytes, character) => {
    const code = character.codePointAt(0) ?? 0;
    return (
      bytes + 1 + [0x7f, 0x7ff, 0xffff].filter((last) => code > last).length
    );
  }, 0);

/** Normalised, because keyboards encode the same accent in different ways. */
export const password = z
  .string()
  .normalize('NFC')
  .min(1, problem('required'))
  .refine(
    (value) => utf8Length(value) <= LIMITS.passwordMaxBytes,
    problem('password_long'),
  );

export const newPassword = password.min(
  LIMITS.passwordMinLength,
  problem('password_short'),
);

export const mailedCode = withoutSpaces().regex(
  /^\d{6}$/,
  problem('code_format'),
);

/** The mailed 6 digits, or the long code that comes with them. */
export const resetCode = withoutSpaces()
  .toLowerCase()
  .regex(/^(\d{6}|[\da-f]{40})$/, problem('code_format'));

export const inviteCode = withoutSpaces()
  .toUpperCase()
  .regex(/^[A-Z0-9]{6}$/, problem('invite_code_format'));

export const locale = z.enum(LOCALES);

export const timeZone = z
  .string()
  .trim()
  .refine(isTimeZone, problem('time_zone_unknown'));

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, problem('currency_format'));

export const country = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((code) => (code === 'UK' ? 'GB' : code))
  .regex(/^[A-Z]{2}$/, problem('country_format'));

export const priceMinor = z
  .int(problem('price_format'))
  .positive(problem('price_positive'))
  .max(LIMITS.priceMinor, problem('price_format'));

export const wholeNumber = (min: number, max: number, name: FieldProblem) =>
  z.int(problem(name)).min(min, problem(name)).max(max, problem(name));

const THIS_CENTURY = /^20\d\d-/;

export const date = z.iso
  .date(problem('date_format'))
  .regex(THIS_CENTURY, problem('date_format'));

export const instant = z.iso
  .datetime({ offset: true, abort: true, ...problem('instant_format') })
  .regex(THIS_CENTURY, problem('instant_format'))
  .overwrite((value) =>
    Number.isNaN(Date.parse(value)) ? value : toIso(Date.parse(value)),
  );

const clock = z
  .string()
  .trim()
  .overwrite((value) => value.replace('.', ':').padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, problem('clock_format'));

interface Hours {
  weekday?: number;
  open: string;
  close: string;
}

const hoursOf = <Range extends z.ZodType<Hours, Hours>>(range: Range) =>
  z
    .array(
      range.refine(({ open, close }) => open < close, {
        ...problem('close_before_open'),
        path: ['close'],
      }),
    )
    .max(LIMITS.hoursRanges, { abort: true })
    .superRefine((ranges, context) => {
      ranges.forEach((range, index) => {
        const clashes = ranges
          .slice(0, index)
          .some(
            (other) =>
              other.weekday === range.weekday &&
              other.open < range.close &&
              range.open < other.close,
          );
        if (clashes) {
          const message: FieldProblem = 'hours_overlap';
          context.addIssue({ code: 'custom', message, path: [index, 'open'] });
        }
      });
    });

const clockRange = z.object({ open: clock, close: clock });

export const dayHours = hoursOf(clockRange);

export const weeklyHours = hoursOf(
  z.object({ weekday: z.int().min(1).max(7), ...clockRange.shape }),
);

export const paging = z.object({ cursor: opaqueText(1000).optional() });
