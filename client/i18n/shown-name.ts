import { i18n } from '.';

/** A person's name. The server stores an erased one in English, whatever the reader's language. */
export function shownName(name: string): string {
  if (name === 'Deleted client') return i18n.t('deletedClient');
  return name === 'Former barber' ? i18n.t('formerBarber') : name;
}
