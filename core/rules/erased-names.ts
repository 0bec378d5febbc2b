/** Stored in place of an erased person's name. The app translates them. */
export const DELETED_CLIENT = 'Deleted client';
export const FORMER_BARBER = 'Former barber';
