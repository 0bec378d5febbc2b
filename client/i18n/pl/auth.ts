import type { auth as english } from '../en/auth';
import type { Polish } from '../translation';

export const auth: Polish<typeof english> = {
  welcome: {
    tagline: 'Rezerwacje i karnety dla salonów i ich klientów',
    owner: 'Prowadzę salon',
    ownerHint: 'Jeden kalendarz dla całego zespołu',
    client: 'Jestem klientem',
    clientHint: 'Umów wizytę w kilka chwil',
    staff: 'Jestem zaproszonym barberem',
  },
  sample: {
    title: 'Obejrzyj przykładowy salon',
    owner: 'Właściciel',
    staff: 'Barber',
    client: 'Klient',
  },
  fields: {
    email: 'E-mail',
    password: 'Hasło',
    newPassword: 'Nowe hasło',
    passwordHint: 'Co najmniej {{minimum, number}} znaków',
    showPassword: 'Pokaż hasło',
    hidePassword: 'Ukryj hasło',
    code: '6-cyfrowy kod',
    name: 'Imię i nazwisko',
  },
  signIn: {
    title: 'Zaloguj się',
    forgot: 'Nie pamiętasz hasła?',
    expired: 'Twoja sesja wygasła. Zaloguj się ponownie.',
  },
  code: {
    send: 'Wyślij kod',
    sentTo: 'Wysłaliśmy kod na adres',
    resend: 'Wyślij ponownie',
    unknown:
      'Połączenie zostało przerwane. Jeśli kod nie dotrze, wyślij go ponownie.',
    limited:
      'Poproszono o zbyt wiele kodów. Użyj linku lub długiego kodu z naszej ostatniej wiadomości.',
    resent: 'Nowy kod jest w drodze',
  },
  signUp: {
    title: 'Załóż konto',
    owner:
      'Wyślemy Ci kod, aby potwierdzić adres. Potem skonfigurujesz swój salon.',
    staff:
      'Podaj adres, na który salon wysłał zaproszenie. Wyślemy Ci kod, aby go potwierdzić.',
    client:
      'Wyślemy Ci kod, aby potwierdzić adres. Potem znajdziesz swój salon.',
    submit: 'Utwórz konto',
  },
  consent: {
    title: 'Co przechowujemy i po co',
    account:
      'Imię i nazwisko, e-mail oraz telefon, jeśli go podasz: do logowania i wysyłania powiadomień.',
    owner:
      'Dane salonu, zespołu, klientów, wizyt i płatności: do prowadzenia kalendarza. Nigdy nie zapisujemy numerów kart.',
    staff:
      'Twoje godziny pracy, wizyty i ich zmiany: do prowadzenia kalendarza. Klienci widzą Twoje imię.',
    client:
      'Twoje wizyty, karnety, płatności i notatki z wizyt: dla salonów, do których dołączysz. Widzą one też Twoje dane kontaktowe. Nigdy nie zapisujemy numerów kart.',
    rights:
      'W Ustawieniach możesz pobrać swoje dane lub usunąć konto. Zapisy płatności zostają wtedy do celów księgowych, bez Twojego nazwiska.',
    agree: 'Zgadzam się na takie użycie moich danych',
  },
  reset: {
    title: 'Ustaw nowe hasło',
    intro:
      'Wyślemy Ci kod do ustawienia nowego hasła. Pozostałe urządzenia zostaną wylogowane.',
    codeHint: 'Możesz tu też wkleić długi kod z wiadomości',
    submit: 'Zapisz i zaloguj się',
  },
};
