export const account = {
  language: 'Language',
  notifications: 'Notifications',
  inbox: 'Recent notifications',
  account: 'Your account',
  export: 'Export my data',
  signOut: 'Sign out',
  profile: {
    title: 'Your profile',
    name: 'Your name',
    staffNameHint: 'The name in the calendar is set under Salon, Team.',
    phone: 'Phone (optional)',
    phoneHint: 'So that your salon can call you about a visit.',
  },
  toggles: {
    bookingUpdates: 'Booking updates',
    reminders: 'Reminders',
    memberships: 'Memberships',
    email: 'Also by e-mail',
  },
  toggleHints: {
    bookingUpdates: 'When a visit is confirmed, moved or cancelled',
    requests: 'When a client books or cancels',
    reminders: 'Before each confirmed visit',
    memberships: 'When one is about to end, or used up',
    email: 'Whatever is switched on above',
  },
  trial: {
    title: 'Trial mode',
    warning: 'Do not run a real salon here',
    meaning:
      'Mail is printed on the server and reaches nobody, only test cards work, and anyone can open the sample salon.',
  },
  close: {
    title: 'First, close {{name}}',
    noSales:
      'The salon sells no more memberships, takes no new clients, and books only membership visits.',
    memberships:
      'You then refund the active memberships, or let them run out and honour their bookings.',
    final: 'A closed salon cannot be opened again.',
    submit: 'Close the salon',
    settle: '{{name}} is closed, but has active memberships',
    settleHint:
      'Refund them, or let them run out and come back here. You can delete your account once none is left.',
  },
  delete: {
    title: 'Delete account',
    final: 'This cannot be undone',
    accountOnly: 'Your name and contact details are removed.',
    unusedVisits:
      'Unused membership visits are lost. If you want a refund, ask the salon first.',
    understood: "I understand that my salon's client records are erased too",
    submit: 'Delete my account',
    notNow: 'Not now',
    done: 'Your account has been deleted',
    client: {
      removed:
        'Your name, contact details and the notes about you are removed. Salons see “Deleted client”.',
      bookings: 'Your future bookings are cancelled.',
      kept: 'Payments and past visits are kept for accounting, without your name.',
    },
    staff: {
      removed:
        'Your name and contact details are removed, and you leave the team.',
      bookings:
        'Your future bookings stay in the calendar, for the owner to move.',
      kept: 'Past bookings are kept under “Former barber”.',
    },
    owner: {
      removed:
        'The names and contact details of you, your team and all your clients are removed from the salon.',
      bookings:
        'Future bookings are cancelled, and clients with an account are told.',
      kept: 'Payments and past visits are kept for accounting, without names.',
    },
  },
} as const;
