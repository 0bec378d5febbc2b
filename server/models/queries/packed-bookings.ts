/** Busy time as bytes. Two months of a busy salon are ten thousand bookings, and JSON takes three times as long. */
import type { BusyTime } from '@barbershop/core';
import { sql, type SQL } from 'drizzle-orm';
import { appointments } from '..';

/** Offsets in one booking's bytes. */
const [ID, STAFF_ID, START, END, SIZE] = [0, 16, 32, 40, 48];

/** PostgreSQL counts microseconds from here. */
const DATABASE_EPOCH = Date.UTC(2000, 0, 1);

export const packedBookings = (where: SQL) =>
  sql<Uint8Array>`(select coalesce(string_agg(
      uuid_send(${appointments.id}) || uuid_send(${appointments.staffId})
        || timestamptz_send(${appointments.startAt}) || timestamptz_send(${appointments.endAt}),
      ''), '')
    from ${appointments} where ${where})`;

export function unpackBookings(packed: Uint8Array): BusyTime[] {
  const bytes = Buffer.from(packed);
  const hex = bytes.toString('hex');
  const uuidAt = (offset: number) => {
    const part = (from: number, to: number) =>
      hex.slice(offset * 2 + from, offset * 2 + to);
    return `${part(0, 8)}-${part(8, 12)}-${part(12, 16)}-${part(16, 20)}-${part(20, 32)}`;
  };
  const instantAt = (offset: number) =>
    (bytes.readInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4)) /
      1000 +
    DATABASE_EPOCH;

  const busyTimes: BusyTime[] = [];
  for (let row = 0; row < bytes.length; row += SIZE) {
    busyTimes.push({
      id: uuidAt(row + ID),
      staffId: uuidAt(row + STAFF_ID),
      start: instantAt(row + START),
      end: instantAt(row + END),
      kind: 'appointment',
    });
  }
  return busyTimes;
}
