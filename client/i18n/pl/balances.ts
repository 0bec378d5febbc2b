import type { balances as english } from '../en/balances';
import type { Polish } from '../translation';

export const balances: Polish<typeof english> = {
  visitsLeft: 'Pozostałe wizyty',
  lastDay: 'Ostatni dzień',
  enter: {
    title: 'Wprowadź trwający karnet',
    which: 'Jaki karnet ma już {{name}}?',
    noPlans: 'Nie ma jeszcze karnetów',
    noPlansHint:
      'Najpierw dodaj karnet w zakładce Salon. Nie musi być w sprzedaży.',
    paid: 'Zapłacona kwota',
    paidHint: 'Za cały karnet albo 0. Od niej liczymy zwrot.',
    done: 'Wprowadzono: {{plan}}',
  },
  correct: {
    action: 'Skoryguj',
    of: 'Skoryguj: {{name}}',
    booked: 'Nie licząc umówionych wizyt: {{total, number}}',
    reason: 'Powód',
    reasonHint:
      'Zostaje w historii karnetu i jest częścią eksportu danych klienta.',
  },
  history: {
    visits: 'Pozostałe wizyty: z {{from, number}} na {{to, number}}',
    lastDay: 'Ostatni dzień: z {{from}} na {{to}}',
  },
};
