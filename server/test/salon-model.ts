/**
 * The booking rules once more, as plainly as they can be written and without any
 * of core, for one day of a salon that is open from 09:00 to 18:00. Times are
 * minutes past midnight. Each method gives the answer that the server must give.
 */
const isOpen = ({ status }) => status === 'pending' || status === 'confirmed';
const meet = (a, b) =>
  (a.staffId ?? b.staffId) === b.staffId &&
  a.start < b.start + b.length &&
  b.start < a.start + a.length;

const REFUSED = 'invalid_transition';
const NOT_VALID = 'membership_not_valid';

export class SalonModel {
  now = 10 * 60;
  bookings = [];
  blocks = [];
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
      booking.start + booking.length > this.now &&
      this.blocks.some((block) => meet(block, booking))
    );
  }

  block(block) {
    this.blocks.push({ ...block, tick: ++this.tick });
  }

  /** Give the booking its id afterwards. */
  book(booking, byClient) {
    const uncovered = this.bookings.filter(
      (one) => one.status === 'pending' && !one.membershipId,
    );
    const refusal =
      this.checkPlace(booking, byClient ? this.now + 60 : 0) ??
      this.checkVisit(booking.membershipId) ??
      (byClient && !booking.membershipId && uncovered.length >= 5
        ? 'too_many_pending'
        : undefined);
    if (refusal) return refusal;
    const visit = booking.membershipId && 'reserved';
    Object.assign(booking, {
      status: byClient ? 'pending' : 'confirmed',
      visit,
    });
    this.bookings.push(booking);
  }

  move(booking, to) {
    if (!isOpen(booking)) return REFUSED;
    if (to.start === booking.start && to.staffId === booking.staffId) return;
    return (
      this.checkPlace({ ...booking, ...to }, this.now - (this.now % 15)) ??
      this.change(booking, to, 'undoable')
    );
  }

  edit(booking, { length, membershipId }) {
    if (!isOpen(booking)) return REFUSED;
    const isResized = length !== booking.length;
    const isSwitched = membershipId !== booking.membershipId;
    if (!isResized && !isSwitched) return;
    const visit = membershipId && 'reserved';
    return (
      (isResized ? this.checkPlace({ ...booking, length }, 0) : undefined) ??
      (isSwitched ? this.checkVisit(membershipId) : undefined) ??
      this.change(booking, { length, membershipId, visit })
    );
  }

  confirm(booking) {
    if (booking.status === 'confirmed') return;
    if (booking.status !== 'pending') return REFUSED;
    this.change(booking, { status: 'confirmed' });
  }

  /** The salon's cutoff is two hours. */
  cancel(booking, byClient) {
    if (booking.status === 'cancelled') return;
    if (!isOpen(booking) || (byClient && booking.start <= this.now))
      return REFUSED;
    const isLate = byClient && booking.start - this.now < 120;
    const visit = booking.membershipId && (isLate ? 'used' : 'released');
    this.change(
      booking,
      { status: 'cancelled', visit },
      !byClient && 'undoable',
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
    const { kind, before, at, tick } = booking.last ?? {};
    if (kind === 'undo') return;
    if (kind !== 'undoable' || this.now - at > 10) return REFUSED;
    const newer = this.blocks.filter((block) => block.tick > tick);
    if (this.isTaken(before, newer)) return 'slot_taken';
    const isHeld = ['reserved', 'used'].includes(booking.visit);
    return (
      (isHeld ? undefined : this.checkVisit(before.membershipId)) ??
      this.change(booking, before, 'undo')
    );
  }

  private change(booking, changes, kind?) {
    const { last, ...before } = booking;
    Object.assign(booking, changes);
    booking.last = { kind, before, at: this.now, tick: ++this.tick };
    return undefined;
  }

  private isTaken(booking, blocks) {
    const others = this.bookings.filter(
      (one) => one.id !== booking.id && isOpen(one),
    );
    return [...others, ...blocks].some((one) => meet(one, booking));
  }

  private checkPlace(booking, earliest) {
    const { start, length } = booking;
    if (start < earliest) return 'outside_window';
    if (start < 9 * 60 || start + length > 18 * 60) return 'outside_hours';
    return this.isTaken(booking, this.blocks) ? 'slot_taken' : undefined;
  }

  private checkVisit(id) {
    if (!id) return undefined;
    const spent = this.count(id, 'used') + this.count(id, 'reserved');
    return spent < this.memberships.get(id) ? undefined : NOT_VALID;
  }
}
