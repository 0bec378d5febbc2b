/**
 * The booking rules once more, as plainly as they can be written and without any
 * of core, for one day of a salon that is open from 09:00 to 18:00. Times are
 * minutes past midnight. Each method gives the answer that the server must give.
 */
const isOpen = ({ status }) => status === 'pending' || status === 'confirmed';
export const endOf = ({ start, length }) => start + length;
const isIn = (column, staffId) => (column ?? staffId) === staffId;
const meet = (a, b) =>
  isIn(a.staffId, b.staffId) && a.start < endOf(b) && b.start < endOf(a);
const minutesOf = ({ start, length }) =>
  Array.from({ length }, (_, minute) => start + minute);

const REFUSED = 'invalid_transition';
const NOT_VALID = 'membership_not_valid';
const CUTOFF = 120;

export class SalonModel {
  now = 10 * 60;
  bookings = [];
  blocks = [];
  /** Today's `[open, close]`, by barber, or by null for the salon. */
  hours = new Map();
  /** Total visits, by id. */
  memberships = new Map();
  private tick = 0;

  count(membershipId, visit) {
    return this.bookings.filter(
      (one) => one.membershipId === membershipId && one.visit === visit,
    ).length;
  }

  isFlagged(booking) {
    return (
      isOpen(booking) &&
      this.obstacles(booking).some((one) => !booking.accepted.includes(one))
    );
  }

  block(block) {
    this.blocks.push({ ...block, tick: ++this.tick });
  }

  /** Give the booking its id afterwards. */
  book(booking, byClient, overtime) {
    const uncovered = this.bookings.filter(
      (one) =>
        one.status === 'pending' && !one.membershipId && one.start >= this.now,
    );
    const refusal =
      this.checkStart(booking, byClient ? this.now + 60 : 0, byClient) ??
      this.checkTime(booking, overtime) ??
      this.checkVisit(booking.membershipId) ??
      (byClient && !booking.membershipId && uncovered.length >= 5
        ? 'too_many_pending'
        : undefined);
    if (refusal) return refusal;
    Object.assign(booking, {
      status: byClient ? 'pending' : 'confirmed',
      visit: booking.membershipId && 'reserved',
      accepted: this.obstacles(booking),
      isFree: false,
    });
    this.bookings.push(booking);
  }

  move(booking, to, overtime) {
    if (!isOpen(booking)) return REFUSED;
    if (to.start === booking.start && to.staffId === booking.staffId) return;
    const moved = { ...booking, ...to };
    return (
      this.checkStart(moved, this.now - (this.now % 15)) ??
      this.checkTime(moved, overtime) ??
      this.change(booking, this.placed(booking, to), 'undoable')
    );
  }

  /** `main` is the main service's length, and `extra` the extra's, or 0. */
  edit(booking, { main, extra, ownLength, membershipId }, overtime) {
    if (!isOpen(booking)) return REFUSED;
    const length =
      ownLength ??
      (main === booking.main
        ? Math.max(15, booking.length + extra - booking.extra)
        : main + extra);
    const changes = { main, extra, length, membershipId };
    const isSame = Object.keys(changes).every(
      (name) => changes[name] === booking[name],
    );
    if (isSame && !(overtime && this.isFlagged(booking))) return;
    const isSwitched = membershipId !== booking.membershipId;
    return (
      this.checkLonger(booking, length, overtime) ??
      (isSwitched ? this.checkVisit(membershipId) : undefined) ??
      this.change(booking, {
        ...changes,
        ...this.resized(booking, length, overtime),
        visit: membershipId && 'reserved',
      })
    );
  }

  delay(booking, minutes, overtime) {
    if (booking.status !== 'confirmed') return REFUSED;
    const length = booking.length + minutes;
    if (length > 480) return 'invalid';
    const chain = new Map();
    let end = endOf(booking) + minutes;
    for (const next of this.bookings.toSorted((a, b) => a.start - b.start)) {
      const isBehind =
        next.staffId === booking.staffId && next.start > booking.start;
      if (!isOpen(next) || !isBehind || next.start >= end) continue;
      chain.set(next, end);
      end += next.length;
    }
    const whole = end - booking.start;
    const refusal = this.checkLonger(booking, whole, overtime, chain);
    if (refusal) return refusal;
    for (const [next, start] of chain)
      this.change(next, this.placed(next, { start }));
    this.change(booking, this.resized(booking, length, overtime), 'undoable');
    booking.last.pushed = [...chain.keys()].map((one) => [one, one.last]);
  }

  confirm(booking) {
    if (booking.status === 'confirmed') return;
    if (booking.status !== 'pending') return REFUSED;
    this.change(booking, { status: 'confirmed' });
  }

  /** `how` is "salon", "phoned" or "client". */
  cancel(booking, how) {
    const user = how === 'client' ? 'client' : 'owner';
    if (booking.status === 'cancelled')
      return booking.canceller === user ? undefined : REFUSED;
    const isPending = booking.status === 'pending';
    const isTooLate = how === 'client' && booking.start <= this.now;
    if (!isOpen(booking) || (isTooLate && !isPending)) return REFUSED;
    const isFree =
      how === 'salon' ||
      booking.isFree ||
      (isPending && booking.start < this.now) ||
      booking.start - this.now >= CUTOFF;
    const visit = booking.membershipId && (isFree ? 'released' : 'used');
    this.change(
      booking,
      { status: 'cancelled', visit, canceller: user },
      how !== 'client' && 'undoable',
    );
  }

  settle(booking, status) {
    if (booking.status === status) return;
    if (booking.status !== 'confirmed' || booking.start > this.now)
      return REFUSED;
    const visit = booking.membershipId && 'used';
    this.change(booking, { status, visit }, 'undoable');
  }

  returnVisit(booking) {
    if (booking.visit === 'returned') return;
    if (booking.visit !== 'used' || booking.status === 'completed')
      return REFUSED;
    this.change(booking, { visit: 'returned' });
  }

  undo(booking) {
    const { kind, at, tick, pushed = [] } = booking.last ?? {};
    if (kind === 'undo') return;
    if (kind !== 'undoable' || this.now - at > 10) return REFUSED;
    if (pushed.some(([one, last]) => one.last !== last)) return REFUSED;
    const all = new Map([[booking, booking.last], ...pushed]);
    const newer = this.blocks.filter((block) => block.tick > tick);
    const isLost = ({ before }) =>
      this.isTaken(before, all) || newer.some((one) => meet(one, before));
    if ([...all.values()].some(isLost)) return 'slot_taken';
    const isHeld = ['reserved', 'used'].includes(booking.visit);
    if (!isHeld && this.checkVisit(booking.last.before.membershipId))
      return NOT_VALID;
    for (const [one, { before }] of all) this.change(one, before, 'undo');
  }

  private change(booking, changes, kind?) {
    const { last, ...before } = booking;
    Object.assign(booking, changes);
    booking.last = { kind, before, at: this.now, tick: ++this.tick };
    return undefined;
  }

  /** A `"minute cause"` for each minute that is outside the hours or blocked. */
  private obstacles(time) {
    const isWithin = (minute, column) => {
      const [open, close] = this.hours.get(column) ?? [9 * 60, 18 * 60];
      return open <= minute && minute < close;
    };
    return minutesOf(time).flatMap((start) => [
      ...(isWithin(start, null) && isWithin(start, time.staffId)
        ? []
        : [`${start} closed`]),
      ...this.blocks
        .filter((block) => meet(block, { ...time, start, length: 1 }))
        .map(({ id }) => `${start} ${id}`),
    ]);
  }

  private placed(booking, to) {
    const isFree =
      to.start === booking.start
        ? booking.isFree
        : to.start - this.now < CUTOFF;
    return { ...to, isFree, accepted: this.obstacles({ ...booking, ...to }) };
  }

  private resized(booking, length, overtime) {
    const accepted = overtime
      ? this.obstacles({ ...booking, length })
      : booking.accepted.filter(
          (one) => parseInt(one) < booking.start + length,
        );
    return { length, accepted };
  }

  private isTaken(time, moving = new Map()) {
    return this.bookings.some(
      (one) =>
        one.id !== time.id &&
        !moving.has(one) &&
        isOpen(one) &&
        meet(one, time),
    );
  }

  private checkStart({ id, staffId, start }, earliest, byClient = false) {
    const isFlush = [...this.bookings, ...this.blocks].some(
      (one) =>
        one.id !== id &&
        one.status !== 'cancelled' &&
        isIn(one.staffId, staffId) &&
        endOf(one) === start,
    );
    if (start % 15 && (byClient || !isFlush)) return 'invalid';
    return start < earliest ? 'outside_window' : undefined;
  }

  private checkTime(time, overtime, moving?) {
    const inTheWay = overtime ? [] : this.obstacles(time);
    if (endOf(time) > 24 * 60 || inTheWay.some((one) => one.endsWith('closed')))
      return 'outside_hours';
    const isTaken = inTheWay.length > 0 || this.isTaken(time, moving);
    return isTaken ? 'slot_taken' : undefined;
  }

  private checkLonger(booking, length, overtime, moving?) {
    if (length <= booking.length) return undefined;
    const added = { start: endOf(booking), length: length - booking.length };
    return this.checkTime({ ...booking, ...added }, overtime, moving);
  }

  private checkVisit(id) {
    if (!id) return undefined;
    const spent = this.count(id, 'used') + this.count(id, 'reserved');
    return spent < this.memberships.get(id) ? undefined : NOT_VALID;
  }
}
