import type { mentions as english } from '../en/mentions';
import type { Polish } from '../translation';

export const mentions: Polish<typeof english> = {
  title: 'Notatki do sprawdzenia',
  reason: 'Mogą wspominać osobę, której dane usunięto',
  intro:
    'Te notatki i powody mogą wspominać osobę, której dane usunięto. Nic w nich nie zmieniono. Usuń z nich tę osobę albo pomiń tekst, który dotyczy kogoś innego.',
  dismiss: 'Pomiń',
  empty: 'Wszystko sprawdzone',
  changed: 'Ktoś właśnie zmienił ten tekst. Teraz brzmi on:',
  kinds: {
    client_notes: 'Notatki o kliencie',
    booking_note: 'Notatka do wizyty',
    cancel_reason: 'Powód odwołania',
    block_note: 'Blokada czasu',
    correction_reason: 'Korekta karnetu',
  },
};
