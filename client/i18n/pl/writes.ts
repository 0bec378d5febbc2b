import type { writes as english } from '../en/writes';
import type { Polish } from '../translation';

export const writes: Polish<typeof english> = {
  unknown:
    'Nie ma jeszcze odpowiedzi, więc zmiana mogła się zapisać. Aplikacja to sprawdza i da Ci znać.',
  notSaved: 'Nie zapisano: {{reason}}',
  stillSaving:
    'Poprzednia próba nie ma jeszcze odpowiedzi. Poczekaj na jej wynik, zanim wyślesz kolejną.',
  clash:
    'Ktoś inny też to właśnie zmienił. Zapisz ponownie, aby użyć swojej wersji.',
  changedTo: 'Właśnie zmieniono na: {{value}}',
  cleared: 'Ktoś inny właśnie to wyczyścił',
};
