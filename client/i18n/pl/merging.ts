import type { merging as english } from '../en/merging';
import type { Polish } from '../translation';

export const merging: Polish<typeof english> = {
  find: 'Połącz z inną kartą',
  otherRecord: 'Druga karta klienta: {{name}}',
  noOther: 'Nikt inny nie pasuje. Wpisz część nazwiska lub numeru.',
  title: 'Połącz dwie karty',
  keep: 'Karta, która zostaje',
  outcome: {
    title: 'Po połączeniu',
    account: 'Korzysta z aplikacji i zobaczy wizyty oraz karnety z obu kart',
    blocked: 'Zablokowany',
    everything: 'Wszystkie wizyty, karnety i płatności z obu kart',
  },
  merge: 'Połącz',
  done: 'Połączono karty',
  duplicates: {
    title: 'Możliwe duplikaty',
    question: 'Czy to ta sama osoba?',
    review: 'Sprawdź i połącz',
    dismiss: 'To dwie osoby',
    none: 'Wszystko sprawdzone',
    noneHint:
      'Para pojawi się tutaj, gdy dołączy ktoś podobny do Twojego klienta.',
  },
};
