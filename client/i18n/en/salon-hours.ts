/** The part of `salon` that the calendar needs. The rest comes with the office screens. */
export const salon = {
  hours: {
    title: 'Opening hours',
    barbersHint: 'Barbers have their own hours, which you set under Team.',
    closed: 'Closed',
    dayOff: 'Day off',
    open: '{{name}} from',
    close: '{{name}} until',
    shift: '{{day}}, shift {{number, number}}',
    addShift: 'Add a shift on {{day}}',
    removeShift: 'Remove {{name}}',
    copy: 'Copy to all open days',
  },
  dated: {
    add: 'Hours for one date',
    barberTitle: '{{name}}: hours for one date',
    salonTitle: 'Opening hours for one date',
    date: 'Date',
    working: 'Working',
    open: 'Open',
    usually: 'Usually: {{hours}}',
    openSalon: 'Open the salon too',
    salonClosed:
      'The salon is closed that day, so nobody could book these hours without it.',
    salonOpenOnly: 'The salon is open only {{hours}} that day.',
    restore: 'Back to the usual hours',
  },
} as const;
