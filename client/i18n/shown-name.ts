import { DELETED_CLIENT, FORMER_BARBER } from '@barbershop/core';
import { i18n } from '.';

/** A person's name. The server stores an erased one in English, whatever the reader's language. */
export function shownName(name: string): string {
  if (name === DELETED_CLIENT) return i18n.t('deletedClient');
  return name === FORMER_BARBER ? i18n.t('formerBarber') : name;
}
