import type { notifications as english } from '../en/notifications';
import type { Polish } from '../translation';

export const notifications: Polish<typeof english> = {
  title: 'Powiadomienia',
  view: 'Zobacz',
  titleWithUnread: 'Powiadomienia, są nieprzeczytane',
  new: 'Nowe',
  empty: 'Nie masz jeszcze powiadomień',
  emptyHint: 'Tu pojawią się zmiany w wizytach i przypomnienia.',
  denied: {
    title: 'Powiadomienia są zablokowane na tym urządzeniu',
    detail:
      'Zezwól na nie w ustawieniach telefonu lub przeglądarki. Lista w aplikacji nadal działa.',
    action: 'Otwórz ustawienia',
  },
  undetermined: {
    title: 'Powiadomienia są wyłączone na tym urządzeniu',
    detail: 'Włącz je, aby od razu widzieć zmiany w wizytach.',
    action: 'Włącz powiadomienia',
  },
};
