/** Makes input from a zod schema: mostly of the right shape, and awkward at the edges. */
import fc from 'fast-check';
import { z } from 'zod';

const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u2028', '%_\\', "'", '"', '{}', '😀'],
  ...['-1', '0', '1e400', '9007199254740991', '2147483648', 'NaN', '+48'],
  ...['__proto__', 'constructor', 'x'.repeat(80), 'ß'.repeat(2001)],
  ...['2000-01-01', '2099-12-31', '2027-02-29', '0000-00-00', '2027-02-09'],
  ...['00:00', '24:00', '9.30', 'UTC', 'Pacific/Kiritimati', '+23:59', 'XXX'],
];

const INSTANTS = [
  ...['2000-01-01T00:00:00+23:45', '2099-12-31T23:45:00-23:45'],
  ...['2027-02-01T09:00:00Z', '2027-02-11T10:15:00Z', '2027-03-28T01:00:00Z'],
  ...['2027-02-31T10:00:00Z', '2027-02-11T10:00:00.0000000001Z'],
];

const AWKWARD_NUMBERS = [
  -1,
  0,
  0.5,
  1,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];

export function inputMaker(knownIds: string[]) {
  const id = fc.oneof(
    { arbitrary: fc.constantFrom(...knownIds), weight: 5 },
    fc.uuid(),
  );
  const number = fc.constantFrom(...AWKWARD_NUMBERS);
  const text = fc.oneof(
    fc.constantFrom(...AWKWARD_TEXTS),
    fc.string({ unit: 'binary', maxLength: 20 }),
  );
  const instant = fc.constantFrom(...INSTANTS);
  const keyPart = fc.oneof(id, number, text, instant);
  const anyCursor = fc.array(keyPart, { maxLength: 2 }).map(cursor);
  const junk = fc.oneof(text, number, fc.jsonValue({ maxDepth: 2 }));

  function fitting(schema) {
    const options = schema.anyOf ?? schema.oneOf;
    if (options) return fc.oneof(...options.map(fitting));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.properties) return record(schema, schema.required ?? []);
    if (schema.type === 'object')
      return fc.dictionary(id, valueOf(schema.additionalProperties));
    if (schema.type === 'array')
      return fc.array(valueOf(schema.items), { maxLength: 3 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'null') return fc.constant(null);
    if (schema.type === 'integer') {
      const { minimum = 0, maximum } = schema;
      return fc.oneof(number, fc.constantFrom(minimum, maximum));
    }
    return { uuid: id, 'date-time': instant }[schema.format] ?? text;
  }

  const valueOf = (schema) =>
    fc.oneof({ arbitrary: fitting(schema), weight: 9 }, junk);

  function record({ properties }, requiredKeys) {
    const fields = Object.entries(properties).map(([name, schema]) => [
      name,
      name === 'cursor' ? anyCursor : valueOf(schema),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys });
  }

  /** Whole inputs, and `valid` with one field changed, which gets past validation more often. */
  return (schema: z.ZodType | undefined, valid = {}) => {
    if (!schema) return fc.constant(undefined);
    const whole = fitting(z.toJSONSchema(schema, { io: 'input' }));
    const oneChange = fc.tuple(whole, fc.nat()).map(([input, pick]) => {
      const fields = Object.entries(input);
      const change = fields.splice(pick % fields.length, 1);
      return { ...valid, ...Object.fromEntries(change) };
    });
    return fc.oneof(whole, { arbitrary: oneChange, weight: 2 });
  };
}
