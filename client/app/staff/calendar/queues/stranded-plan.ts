import {
  overlaps,
  rangeOf,
  type StrandedAppointment,
  type StrandedChange,
} from '@barbershop/core';

/** What staff chose for a booking in place of its proposal. Null leaves it where it is. */
export type Overrides = Record<string, StrandedChange | null>;

export interface PlanRow {
  booking: StrandedAppointment;
  change: StrandedChange | null;
  /** Its new place overlaps another row's. */
  collides: boolean;
}

function proposedFor({
  id,
  proposal,
}: StrandedAppointment): StrandedChange | null {
  return proposal && { id, action: 'reschedule', ...proposal };
}

function placeOf({ booking, change }: Omit<PlanRow, 'collides'>) {
  if (change?.action !== 'reschedule') return undefined;
  const { start, end } = rangeOf(booking);
  const moved = Date.parse(change.startAt);
  return {
    clientId: booking.clientProfileId,
    was: { start, end },
    staffId: change.staffId ?? booking.staffId,
    start: moved,
    end: moved + end - start,
  };
}

type NewPlace = NonNullable<ReturnType<typeof placeOf>>;

/** Two bookings of one client that already overlapped are for two people, such as a father and son. */
const isSamePerson = (a: NewPlace, b: NewPlace) =>
  a.clientId !== null && a.clientId === b.clientId && !overlaps(a.was, b.was);

/** The server's proposals never collide, but one that staff have changed can. */
export function planFor(
  bookings: StrandedAppointment[],
  overrides: Overrides,
): PlanRow[] {
  const rows = bookings.map((booking) => {
    const override = overrides[booking.id];
    const change = override === undefined ? proposedFor(booking) : override;
    return {
      booking,
      change: change && { ...change, version: booking.version },
    };
  });
  const places = rows.map(placeOf);
  return rows.map((row, index) => {
    const own = places[index];
    const collides = places.some(
      (other) =>
        own &&
        other &&
        other !== own &&
        (other.staffId === own.staffId || isSamePerson(own, other)) &&
        overlaps(own, other),
    );
    return { ...row, collides };
  });
}
