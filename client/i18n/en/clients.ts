export const clients = {
  list: {
    search: 'Search clients',
    searchHint: 'Name, phone or e-mail',
    clear: 'Clear search',
    add: 'Add client',
    addFirst: 'Add the first one',
    addTyped: 'Add as a new client',
    empty: 'No clients yet',
    emptyHint:
      'They appear here when they join with your invite code, or when you add them.',
    noMatch: 'No client matches',
    noMatchHint: 'Try a part of the name, or a few digits of the phone.',
  },
  form: {
    new: 'New client',
    edit: 'Edit client',
    name: 'Name',
    phone: 'Phone (optional)',
    email: 'E-mail (optional)',
    notes: 'Notes',
    notesHint:
      "Only staff see them, but they are part of the client's data export.",
  },
  duplicate: {
    title: 'This client may already exist',
    detail:
      'Someone has the same phone or e-mail. You can still save a separate record.',
    open: 'Open {{name}}',
    saved: 'Saved. This client may already exist as {{name}}',
    show: 'Show',
  },
  card: {
    title: 'Client',
    book: 'Book',
    noVisits: 'No visits yet',
    hasApp: 'Uses the app',
    byMail: 'No account; gets messages by e-mail',
    noApp: 'No account, so no reminders',
    noNotes: 'Add how they like their cut.',
    history: 'Appointments',
    ownHistory: 'Appointments with you',
    noHistory: 'None yet.',
    erased: 'Personal data was erased on {{date}}',
  },
  data: {
    title: 'Personal data',
    intro:
      'A client may ask for a copy of what the salon keeps about them, or to have it erased.',
    export: 'Export record',
    erase: 'Erase record',
    confirm: 'Erase {{name}}?',
    removed: 'Their name, contact details and notes are removed for good.',
    cancelled: 'Their future bookings are cancelled.',
    kept: 'Payments and past visits are kept for accounting, under “Deleted client”.',
    unused_one:
      '{{count}} unused membership visit will be lost. Refund it first if you owe it.',
    unused_other:
      '{{count}} unused membership visits will be lost. Refund them first if you owe them.',
    eraseNow: 'Erase for good',
    keep: 'Keep the record',
    erased: 'The record was erased',
  },
} as const;
