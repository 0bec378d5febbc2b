import type { Locale } from '@barbershop/core';
import type { Mail } from '../../adapters/mail';

type Wording<Facts> = Record<Locale, (facts: Facts) => Omit<Mail, 'to'>>;

export const CODE_MAIL: Wording<{ code: string; minutes: number }> = {
  en: ({ code, minutes }) => ({
    subject: 'Your confirmation code',
    text: `Your code is ${code}

Enter it in the app to create your account or to set a new password. It works once, for ${minutes} minutes.

If you did not ask for it, you can ignore this message.
`,
  }),
  pl: ({ code, minutes }) => ({
    subject: 'Twój kod potwierdzający',
    text: `Twój kod to ${code}

Wpisz go w aplikacji, aby założyć konto lub ustawić nowe hasło. Działa jeden raz, przez ${minutes} minut.

Jeśli to nie Twoja prośba, zignoruj tę wiadomość.
`,
  }),
};

export const INVITATION_MAIL: Wording<{ salonName: string }> = {
  en: ({ salonName }) => ({
    subject: `Join the team at ${salonName}`,
    text: `${salonName} has added you to its team.

Open the app and sign up as an invited barber with this e-mail address. Your calendar will be waiting. If you have a barber's account already, just sign in.

An address that has a client's or an owner's account cannot join a team: ask the salon to invite another one.
`,
  }),
  pl: ({ salonName }) => ({
    subject: `Dołącz do zespołu: ${salonName}`,
    text: `Salon ${salonName} dodał Cię do swojego zespołu.

Otwórz aplikację i zarejestruj się jako zaproszony barber, podając ten adres e-mail. Twój kalendarz już czeka. Jeśli masz już konto barbera, po prostu się zaloguj.

Adres z kontem klienta lub właściciela nie może dołączyć do zespołu: poproś salon o zaproszenie na inny adres.
`,
  }),
};
