export const LIMITS = {
  slotStepMin: 15,
  longestServiceMin: 240,
  /** Lengths and delays go in steps of this. */
  lengthStepMin: 5,
  shortestBookingMin: 15,
  longestBookingMin: 480,
  longestDelayMin: 120,
  extraServices: 4,
  /** Of a booking's or a block's note. */
  shortNoteLength: 500,
  /** After its start, before an unanswered request is cancelled. */
  overdueRequestHours: 24,
  clientLeadHours: 1,
  bookingWindowDays: 60,
  uncoveredPendingPerClient: 5,
  /** From one mailbox at one salon. */
  dailyRequests: 20,
  /** Accounts that one device proves it has signed in to. */
  deviceTokens: 20,
  undoMinutes: 10,
  calendarDays: 31,
  blockDays: 366,
  /** Bookings in one bulk request, and in one page of a list that feeds one. */
  batch: 200,
  pageSize: 50,
  nameLength: 80,
  reasonLength: 500,
  notesLength: 2000,
  passwordMinLength: 8,
  /** bcrypt ignores everything past this. */
  passwordMaxBytes: 72,
  priceMinor: 100_000_000,
  hoursRanges: 42,
  servicesPerSalon: 200,
  staffPerSalon: 100,
  plansPerSalon: 200,
  salonsPerUser: 50,
  expiryReminderDays: 7,
  unpaidMembershipHours: 24,
  requestKeyHours: 48,
} as const;
