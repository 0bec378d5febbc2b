export const auth = {
  welcome: {
    tagline: 'Bookings and memberships for salons and their clients',
    owner: 'I run a salon',
    ownerHint: 'One calendar for the whole team',
    client: "I'm a client",
    clientHint: 'Book a visit in a few taps',
    staff: "I'm an invited barber",
  },
  sample: {
    title: 'Look around the sample salon',
    owner: 'As owner',
    staff: 'As barber',
    client: 'As client',
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{minimum, number}} characters',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    code: '6-digit code',
    name: 'Your name',
  },
  signIn: {
    title: 'Sign in',
    forgot: 'Forgot your password?',
    expired: 'Your session has ended. Please sign in again.',
  },
  code: {
    send: 'Send code',
    sentTo: 'We sent a code to',
    resend: 'Send again',
    unknown: 'The connection was lost. If no code arrives, send it again.',
    limited:
      'Too many codes have been asked for. Use the link or the long code in our latest e-mail.',
    resent: 'A new code is on its way',
  },
  signUp: {
    title: 'Create your account',
    owner:
      'We mail you a code to confirm your address. Then you set up your salon.',
    staff:
      'Use the address that your salon invited. We mail you a code to confirm it.',
    client:
      'We mail you a code to confirm your address. Then you find your salon.',
    submit: 'Create account',
  },
  consent: {
    title: 'What we keep, and why',
    account:
      'Your name, e-mail and, if you add it, phone: to sign you in and send you updates.',
    owner:
      'Your salon, team, clients, bookings and payments: to run your calendar. Card numbers are never stored.',
    staff:
      'Your hours, bookings and changes to them: to run the calendar. Clients see your name.',
    client:
      'Your bookings, memberships, payments and notes about your visits: for the salons you join, which also see your contact details. Card numbers are never stored.',
    rights:
      'You can export your data or delete your account in Settings. Payment records then stay for accounting, without your name.',
    agree: 'I agree to this use of my data',
  },
  reset: {
    title: 'Reset your password',
    intro:
      'We mail you a code to set a new password. Your other devices are then signed out.',
    codeHint: 'The long code from the e-mail works here too',
    submit: 'Save and sign in',
  },
} as const;
