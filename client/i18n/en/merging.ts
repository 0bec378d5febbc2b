export const merging = {
  find: 'Merge with another record',
  otherRecord: 'The other record of {{name}}',
  noOther: 'No other client matches. Try a part of the name or of the phone.',
  title: 'Merge two records',
  keep: 'Record to keep',
  outcome: {
    title: 'After the merge',
    account: 'Uses the app, and will see the bookings and memberships of both',
    blocked: 'Blocked',
    everything: 'All bookings, memberships and payments of both records',
  },
  merge: 'Merge',
  done: 'The records were merged',
  duplicates: {
    title: 'Possible duplicates',
    question: 'Is this one person?',
    review: 'Review merge',
    dismiss: 'Two people',
    none: 'Nothing left to check',
    noneHint:
      'A pair appears here when someone who joins looks like a client you have.',
  },
} as const;
