import type { salon as english } from '../en/salon-hours';
import type { Polish } from '../translation';

export const salon: Polish<typeof english> = {
  hours: {
    title: 'Godziny otwarcia',
    barbersHint:
      'Barberzy mają własne godziny pracy. Ustawisz je w sekcji Zespół.',
    closed: 'Zamknięte',
    dayOff: 'Wolne',
    open: '{{name}} od',
    close: '{{name}} do',
    shift: '{{day}}, zmiana {{number, number}}',
    addShift: 'Dodaj zmianę: {{day}}',
    removeShift: 'Usuń: {{name}}',
    copy: 'Kopiuj na otwarte dni',
  },
  dated: {
    add: 'Godziny na jeden dzień',
    barberTitle: '{{name}}: godziny na jeden dzień',
    salonTitle: 'Godziny otwarcia na jeden dzień',
    date: 'Data',
    working: 'Pracuje',
    open: 'Otwarte',
    usually: 'Zwykle: {{hours}}',
    openSalon: 'Otwórz też salon',
    salonClosed:
      'Salon jest tego dnia zamknięty, więc bez tego nikt się nie umówi.',
    salonOpenOnly: 'Tego dnia salon jest otwarty tylko w godz. {{hours}}.',
    restore: 'Przywróć zwykłe godziny',
  },
};
