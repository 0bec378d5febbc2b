import type { Locale, User } from '@barbershop/core';
import { paragraphs } from '../../adapters/mail';

const en = {
  codeSubject: 'Your confirmation code',
  code: (code: string) => `Your code is ${code}`,
  codeUse: (minutes: number) =>
    `Enter it in the app to create your account or to set a new password. It works once, for ${minutes} minutes.`,
  tooManyCodes: 'Too many codes have been asked for at this address.',
  longCode: (hours: number) =>
    `To set a new password, you can also paste this long code where the app asks for a code. It works for ${hours} hours, whatever anyone else tries:`,
  resetLink: 'Or open this link',
  ignore: 'If you did not ask for it, you can ignore this message.',
  invitationSubject: (salon: string) => `Join the team at ${salon}`,
  added: (salon: string) => `${salon} has added you to its team.`,
  signUp:
    'Open the app and sign up as an invited barber with this e-mail address. Your calendar will be waiting.',
  signIn: 'Open the app and sign in. Your calendar will be waiting.',
  otherRole:
    "This address has a client's or an owner's account, so it cannot join a team. Ask the salon to invite another address.",
};

const pl: typeof en = {
  codeSubject: 'Twój kod potwierdzający',
  code: (code) => `Twój kod to ${code}`,
  codeUse: (minutes) =>
    `Wpisz go w aplikacji, aby założyć konto lub ustawić nowe hasło. Działa jeden raz, przez ${minutes} minut.`,
  tooManyCodes: 'Dla tego adresu poproszono o zbyt wiele kodów.',
  longCode: (hours) =>
    `Aby ustawić nowe hasło, możesz też wkleić ten długi kod tam, gdzie aplikacja pyta o kod. Działa przez ${hours} godz., niezależnie od prób innych osób:`,
  resetLink: 'Możesz też otworzyć ten link',
  ignore: 'Jeśli to nie Twoja prośba, zignoruj tę wiadomość.',
  invitationSubject: (salon) => `Dołącz do zespołu: ${salon}`,
  added: (salon) => `${salon} zaprasza Cię do swojego zespołu.`,
  signUp:
    'Otwórz aplikację i zarejestruj się jako zaproszony barber, podając ten adres e-mail. Twój kalendarz już czeka.',
  signIn: 'Otwórz aplikację i zaloguj się. Twój kalendarz już czeka.',
  otherRole:
    'Ten adres ma konto klienta lub właściciela, więc nie może dołączyć do zespołu. Poproś salon o zaproszenie na inny adres.',
};

interface CodeFacts {
  /** Left out past the limit on codes. */
  short?: { code: string; minutes: number };
  /** Only for an address that has an account. */
  long?: { code: string; hours: number; url?: string };
}

export function codeText(locale: Locale, { short, long }: CodeFacts) {
  const words = { en, pl }[locale];
  return {
    subject: words.codeSubject,
    text: paragraphs(
      short ? words.code(short.code) : words.tooManyCodes,
      short && words.codeUse(short.minutes),
      long && `${words.longCode(long.hours)}\n${long.code}`,
      long?.url && `${words.resetLink}: ${long.url}`,
      words.ignore,
    ),
  };
}

interface InvitationFacts {
  salonName: string;
  /** Of the account that the address has already. */
  role?: User['role'];
  publicUrl?: string;
}

export function invitationText(
  locale: Locale,
  { salonName, role, publicUrl }: InvitationFacts,
) {
  const words = { en, pl }[locale];
  const [advice, path] = role
    ? [words.signIn, '/sign-in']
    : [words.signUp, '/sign-up/staff'];
  const steps =
    role && role !== 'staff'
      ? [words.otherRole]
      : [advice, publicUrl && publicUrl + path];
  return {
    subject: words.invitationSubject(salonName),
    text: paragraphs(words.added(salonName), ...steps),
  };
}
