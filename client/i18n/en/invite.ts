export const invite = {
  join: 'Join {{name}}',
  joinSalon: 'Join the salon',
  signUpHint: 'Create an account to book and to see your memberships',
  notNow: 'Not now',
  shares: 'The salon will see your name, e-mail address and phone.',
  unknown: 'This link leads to no salon. Ask the salon for a new one',
  forClients: 'That link is for clients. Sign out to try it as one',
  qr: {
    title: 'QR code',
    of: 'QR code to join {{name}}',
    hint: 'A client points their camera at it, signs up or in, and is in your salon.',
    poster: 'Scan to book your next visit',
    print: 'Print',
  },
} as const;
