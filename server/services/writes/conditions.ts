import type { EditedRecord } from '@barbershop/core';

export interface RequestKey {
  key: string;
  fingerprint: string;
}

/** The record that a request edits, as its sender last saw it. */
export interface Seen {
  record: EditedRecord;
  id: string;
  version: number;
  /** Those that the request would change. */
  fields: string[];
}

/** What a write asks beyond its change: to happen once, and to the version that was seen. */
export interface Conditions {
  requestKey?: RequestKey;
  seen?: Seen;
}
