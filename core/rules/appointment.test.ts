import { expect, it } from 'vitest';
import { HOUR } from '../time/dates';
import {
  checkAction,
  isOverdue,
  isPastCutoff,
  visitStateAfter,
} from './appointment';

const startAt = '2027-02-09T09:00:00.000Z';
const start = Date.parse(startAt);
const ACTIONS = [
  'confirm',
  'cancel',
  'complete',
  'no-show',
  'reschedule',
  'edit',
  'return-visit',
];

it.each([
  ['barber', 'pending', 'reserved', -1, 'confirm cancel reschedule edit'],
  ['barber', 'pending', 'reserved', HOUR, 'confirm cancel reschedule edit'],
  ['barber', 'confirmed', 'reserved', -1, 'cancel reschedule edit'],
  ['barber', 'confirmed', null, 0, 'cancel complete no-show reschedule edit'],
  ['barber', 'no_show', 'used', HOUR, ''],
  ['owner', 'no_show', 'used', HOUR, 'return-visit'],
  ['owner', 'no_show', 'returned', HOUR, ''],
  ['owner', 'no_show', null, HOUR, ''],
  ['owner', 'cancelled', 'used', -1, 'return-visit'],
  ['owner', 'cancelled', 'released', -1, ''],
  ['owner', 'completed', 'used', HOUR, ''],
  ['client', 'pending', 'reserved', -1, 'cancel'],
  ['client', 'confirmed', 'reserved', -1, 'cancel'],
  ['client', 'confirmed', 'reserved', 0, ''],
  ['client', 'cancelled', 'used', -1, ''],
])(
  'lets the %s act on a %s booking (visit %s, %d ms after its start): "%s"',
  (role, status, visitState, offset, allowed) => {
    const isAllowed = (action) =>
      !checkAction(
        { status, startAt, visitState },
        action,
        role,
        start + offset,
      );
    expect(ACTIONS.filter(isAllowed).join(' ')).toBe(allowed);
  },
);

it('tells a wrong role from a wrong stage', () => {
  const pending = { status: 'pending', startAt, visitState: null };
  expect(checkAction(pending, 'confirm', 'client', 0)).toBe('forbidden');
  expect(checkAction(pending, 'complete', 'owner', start)).toBe(
    'invalid_transition',
  );
});

it('counts exactly the cutoff as in time', () => {
  expect(isPastCutoff(startAt, 12, start - 12 * HOUR)).toBe(false);
  expect(isPastCutoff(startAt, 12, start - 12 * HOUR + 1)).toBe(true);
});

it('calls only a pending booking overdue, once it has started', () => {
  expect(isOverdue({ status: 'pending', startAt }, start + 1)).toBe(true);
  expect(isOverdue({ status: 'pending', startAt }, start - 1)).toBe(false);
  expect(isOverdue({ status: 'confirmed', startAt }, start + 1)).toBe(false);
});

it.each([
  ['confirm', false, 'reserved'],
  ['cancel', false, 'released'],
  ['cancel', true, 'used'],
  ['complete', false, 'used'],
  ['no-show', false, 'used'],
])(
  'after %s (late: %s), the visit is %s',
  (action, isLateClientCancel, state) => {
    expect(visitStateAfter(action, { isLateClientCancel })).toBe(state);
  },
);
