export interface Rezoning {
  oldZone: string;
  /** The start of the day on which the zone changed. */
  from: string;
  /** Which way the bookings move. */
  direction: 'earlier' | 'later' | 'both';
}

/** The last row that a step converted. */
export interface Converted {
  id: string;
  startAt?: string;
}

/** Rows that have yet to follow a salon's new time zone or currency. */
export type Conversion = { after?: Converted } & (
  | ({ of: 'bookingTimes' | 'blockTimes' | 'expiries' } & Rezoning)
  | { of: 'bookingPrices'; factor: number }
);
