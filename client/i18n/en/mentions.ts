export const mentions = {
  title: 'Notes to check',
  reason: 'They may mention someone who was erased',
  intro:
    'These notes and reasons may mention someone who was erased. Nothing in them was changed. Edit the person out, or dismiss a text that is about someone else.',
  dismiss: 'Dismiss',
  empty: 'Nothing left to check',
  changed: 'Someone has just changed this text. It now reads:',
  kinds: {
    client_notes: 'Client notes',
    booking_note: 'Booking note',
    cancel_reason: 'Cancellation reason',
    block_note: 'Blocked time',
    correction_reason: 'Membership correction',
  },
} as const;
