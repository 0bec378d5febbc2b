export const balances = {
  visitsLeft: 'Visits left',
  lastDay: 'Last day',
  enter: {
    title: 'Enter a running membership',
    which: 'Which plan does {{name}} have already?',
    noPlans: 'No plans yet',
    noPlansHint:
      'Add the plan under Salon first. It does not have to be on sale.',
    paid: 'Amount paid',
    paidHint: 'For the whole membership, or 0. A refund starts from it.',
    done: '{{plan}} was entered',
  },
  correct: {
    action: 'Correct',
    of: 'Correct {{name}}',
    booked: 'Booked visits come on top: {{total, number}}',
    reason: 'Reason',
    reasonHint:
      "It stays in the membership's history, and is part of the client's data export.",
  },
  history: {
    visits: 'Visits left: from {{from, number}} to {{to, number}}',
    lastDay: 'Last day: from {{from}} to {{to}}',
  },
} as const;
