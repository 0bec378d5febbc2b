import type { contact as english } from '../en/contact';
import type { Polish } from '../translation';

export const contact: Polish<typeof english> = {
  mail: {
    label: 'Wysyłaj e-maile',
    hint: 'Potwierdzenia, zmiany i przypomnienia',
  },
  block: {
    action: 'Zablokuj klienta',
    question: '{{name}}: zablokować?',
    effects:
      'Oczekujące prośby zostaną odwołane, a potwierdzone wizyty pozostaną. Ta osoba nic tu nie zarezerwuje ani nie kupi, także z nowego konta na tej samej skrzynce.',
    confirm: 'Zablokuj',
    keep: 'Nie blokuj',
    done: 'Zablokowano: {{name}}',
    blocked: 'Zablokowano',
    blockedHint: 'Ta osoba nie może tu rezerwować ani kupować.',
    lift: 'Odblokuj',
    lifted: 'Odblokowano: {{name}}',
  },
  salon: {
    address: 'Ulica i numer (opcjonalnie)',
    phone: 'Telefon salonu (opcjonalnie)',
    hint: 'Klienci widzą adres i telefon w aplikacji oraz w e-mailach',
  },
  invitation: {
    queued:
      'Zapisano. Zaproszenie na adres {{email}} jeszcze nie wyszło; próbujemy dalej',
    refused:
      'Zapisano, ale serwer pocztowy odrzucił adres {{email}}. Sprawdź go',
    queuedTag: 'Zaproszenie czeka',
    refusedTag: 'Zaproszenie nie dotarło',
  },
};
