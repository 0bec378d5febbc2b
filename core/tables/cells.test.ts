import { describe, expect, it } from 'vitest';
import { nameKey } from '../input/name-key';
import { orderShownBy, readDate } from './dates';
import { readLength, readTime } from './times';

const TODAY = '2027-02-01';

describe('a date', () => {
  it.each([
    ['2027-02-09', ''],
    ['2027/2/9', ''],
    ['20270209', ''],
    ['2027-02-09T14:30:00', '14:30:00'],
    ['9.02.2027', ''],
    ['9.2.27', ''],
    ['09.02.2027 r.', ''],
    ['9.02.2027 14.30', '14.30'],
    ['9.02', ''],
    ['9.02 14:30', '14:30'],
    ['wt. 9.02.2027', ''],
    ['09 Feb 2027, 2:30pm', '2:30pm'],
    ['9-Feb-27', ''],
    ['9 Feb 14:30', '14:30'],
    ['Tuesday, February 9th, 2027 at 2:30 PM', '2:30 pm'],
    ['wtorek, 9 lutego 2027', ''],
    ['46427', ''],
    ['46427,6041667', '.6041667'],
  ])('%s is 9 February', (cell, rest) => {
    expect(readDate(cell, undefined, TODAY)).toEqual({
      date: '2027-02-09',
      rest,
    });
  });

  it.each(['30.02.2027', '2027-13-01', 'soon', '9', '13/13/2027'])(
    '%s is none',
    (cell) => expect(readDate(cell, undefined, TODAY)).toBe('date_unread'),
  );

  it('with slashes needs an order, unless it shows one itself', () => {
    const read = (cell, order?) => readDate(cell, order, TODAY);
    expect(read('03/04/2027')).toBe('date_unclear');
    expect(read('03/04/2027', 'day-first').date).toBe('2027-04-03');
    expect(read('03/04/2027', 'month-first').date).toBe('2027-03-04');
    expect(read('3/3/27').date).toBe('2027-03-03');
    expect(read('2/25/27', 'day-first').date).toBe('2027-02-25');
    expect(orderShownBy('25/02/2027')).toBe('day-first');
    expect(orderShownBy('25.02.2027')).toBeUndefined();
  });

  it('without a year is the nearest', () => {
    expect(readDate('5.01', undefined, '2026-12-20').date).toBe('2027-01-05');
  });
});

describe('a time', () => {
  it.each([
    '14:30',
    '14.30',
    '14,30',
    '1430',
    '14h30',
    '14:30:00',
    '2:30pm',
    '2:30 P.M.',
    'godz. 14:30',
    '0,6041666667',
  ])('%s is half past two', (cell) =>
    expect(readTime(cell)).toEqual({ start: 870 }),
  );

  it.each([
    ['9', { start: 540 }],
    ['930', { start: 570 }],
    ['12pm', { start: 720 }],
    ['12:15am', { start: 15 }],
    ['14:30:00-15:30:00', { start: 870, end: 930 }],
    ['2:30 – 3pm', { start: 870, end: 900 }],
    ['11:30-12:30pm', { start: 690, end: 750 }],
  ])('%s is read', (cell, time) => expect(readTime(cell)).toEqual(time));

  it.each(['14.3', '14.5', '25:00', '14:75', '14pm', 'noonish', ''])(
    '%s is not guessed at',
    (cell) => expect(readTime(cell)).toBeUndefined(),
  );
});

it.each([
  '90',
  '90 min',
  '1h 30min',
  '1:30',
  '01:30:00',
  '1,5 h',
  '1 godz. 30 min',
  '1.5 hours',
])('a length of %s is 90 minutes', (cell) => expect(readLength(cell)).toBe(90));

it('keys a name without case, accents, punctuation or word order', () => {
  expect(nameKey('ŻÓŁĆ,  Łukasz')).toBe(nameKey('lukasz zolc'));
  expect(nameKey('Anna O’Neill-Nowak')).toBe(nameKey('Nowak ONeill Anna'));
  expect(nameKey('Jan Nowak')).not.toBe(nameKey('Jan Nowak Jr'));
});
