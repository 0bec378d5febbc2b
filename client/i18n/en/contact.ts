export const contact = {
  mail: {
    label: 'Send e-mails',
    hint: 'Confirmations, changes and reminders',
  },
  block: {
    action: 'Block client',
    question: 'Block {{name}}?',
    effects:
      'Their waiting requests are cancelled; confirmed bookings stay. They cannot book or buy here, not even with a new account on the same mailbox.',
    confirm: 'Block',
    keep: 'Do not block',
    done: 'Blocked: {{name}}',
    blocked: 'Blocked',
    blockedHint: 'This client cannot book or buy here.',
    lift: 'Unblock',
    lifted: 'Unblocked: {{name}}',
  },
  salon: {
    address: 'Street address (optional)',
    phone: 'Salon phone (optional)',
    hint: 'Clients see the address and phone in the app and in e-mails',
  },
  invitation: {
    queued:
      'Saved. The invitation to {{email}} has not gone yet; we keep trying',
    refused: 'Saved, but the mail server refused {{email}}. Check the address',
    queuedTag: 'Invitation waiting to go',
    refusedTag: 'Invitation not delivered',
  },
} as const;
