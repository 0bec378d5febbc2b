import type { invite as english } from '../en/invite';
import type { Polish } from '../translation';

export const invite: Polish<typeof english> = {
  join: 'Dołącz: {{name}}',
  joinSalon: 'Dołącz do salonu',
  signUpHint: 'Załóż konto, aby się umawiać i widzieć swoje karnety',
  notNow: 'Nie teraz',
  shares: 'Salon zobaczy Twoje imię i nazwisko, adres e-mail oraz telefon.',
  unknown: 'Ten link nie prowadzi do żadnego salonu. Poproś salon o nowy',
  forClients: 'Ten link jest dla klientów. Wyloguj się, aby go wypróbować',
  qr: {
    title: 'Kod QR',
    of: 'Kod QR do dołączenia: {{name}}',
    hint: 'Klient skanuje go aparatem, zakłada konto lub się loguje i jest w Twoim salonie.',
    poster: 'Zeskanuj i umów następną wizytę',
    print: 'Drukuj',
  },
};
