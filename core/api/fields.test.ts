import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { fieldMessages } from '../messages';
import * as field from './fields';

const problemsOf = (schema, value) =>
  schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];

it.each([
  ['name', '  Jan \t\n Kowalski\u00a0', 'Jan Kowalski'],
  ['name', '\u202aJan\u202c', 'Jan'],
  ['name', 'Żółć'.normalize('NFD'), 'Żółć'],
  ['name', ` ${'💈'.repeat(80)} `, '💈'.repeat(80)],
  ['email', " Jan.O'Neil+salon@Example.COM\n", "jan.o'neil+salon@example.com"],
  ['email', '\u200bjan@example.com', 'jan@example.com'],
  ['optionalEmail', '  ', null],
  ['optionalPhone', '', null],
  ['notes', ' Fade\nno wax ', 'Fade\nno wax'],
  ['mailedCode', ' 012 345\n', '012345'],
  ['inviteCode', 'k7m - 4pq', 'K7M4PQ'],
  ['currency', ' eur', 'EUR'],
  ['newPassword', ' spaces stay ', ' spaces stay '],
  ['newPassword', 'ż'.repeat(36).normalize('NFD'), 'ż'.repeat(36)],
  ['instant', '2027-02-09T10:00:00+01:00', '2027-02-09T09:00:00.000Z'],
])('takes the %s %j', (name, typed, stored) => {
  expect(field[name].parse(typed)).toBe(stored);
});

it.each([
  ['name', '   ', 'name_length'],
  ['name', '\u200b', 'name_length'],
  ['name', 'x'.repeat(81), 'name_length'],
  ['name', 'Jan\0', 'control_characters'],
  ['notes', 'half of \ud83d', 'control_characters'],
  ['reason', 'x'.repeat(501), 'reason_length'],
  ['email', 'jan@example', 'email_format'],
  ['email', 'jan@example.com\r\nBcc: eve@example.com', 'email_format'],
  ['email', 'jan@example.com, eve@example.com', 'email_format'],
  ['newPassword', 'seven77', 'password_short'],
  ['newPassword', 'ż'.repeat(37), 'password_long'],
  ['mailedCode', '12345', 'code_format'],
  ['timeZone', '+01:00', 'time_zone_unknown'],
  ['priceMinor', 0, 'price_positive'],
  ['priceMinor', 90.5, 'price_format'],
  ['date', '2027-02-29', 'date_format'],
  ['date', '9999-01-01', 'date_format'],
  ['instant', '2027-02-09T10:00:00', 'instant_format'],
])('refuses the %s %j with %s', (name, typed, problem) => {
  expect(problemsOf(field[name], typed)[0]).toBe(problem);
});

describe('weekly hours', () => {
  const monday = (...ranges) =>
    ranges.map(([open, close]) => ({ weekday: 1, open, close }));

  it('takes a split shift, ranges that touch, and a close at 24:00', () => {
    const hours = monday(
      ['9:00', '12.30'],
      ['12:30', '14:00'],
      ['20:00', '24:00'],
    );
    expect(field.weeklyHours.parse(hours)).toEqual(
      monday(['09:00', '12:30'], ['12:30', '14:00'], ['20:00', '24:00']),
    );
  });

  it.each([
    [[['18:00', '09:00']], 'close_before_open'],
    [[['09:00', '09:00']], 'close_before_open'],
    [[['09:00', '24:15']], 'clock_format'],
    [[['9', '17']], 'clock_format'],
    [
      [
        ['09:00', '13:00'],
        ['12:45', '18:00'],
      ],
      'hours_overlap',
    ],
  ])('refuses %j with %s', (ranges, problem) => {
    expect(problemsOf(field.weeklyHours, monday(...ranges))[0]).toBe(problem);
  });
});

it("words each field's first problem in the reader's language", () => {
  const form = z.object({ name: field.name, hours: field.weeklyHours });
  const { issues } = form.safeParse({
    hours: [{ weekday: 8, open: '09:00', close: '10:00' }],
  }).error;
  expect(fieldMessages(issues, 'pl')).toEqual({
    name: 'To pole jest wymagane',
    'hours.0.weekday': 'Maksimum to 7',
  });
});
