import type { crash as english } from '../en/crash';
import type { Polish } from '../translation';

export const crash: Polish<typeof english> = {
  title: 'Ten ekran przestał działać',
  message: 'Wszystko, co zostało zapisane, jest bezpieczne.',
  restart: 'Wróć na początek',
  signOut: 'Wyloguj się',
};
