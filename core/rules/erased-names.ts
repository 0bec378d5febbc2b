/** Stored in place of an erased person's name. The app translates them. */
export const DELETED_CLIENT = 'Deleted client';
export const FORMER_BARBER = 'Former barber';

/** Stands for the client of a walk-in with no name, and is translated like those above. */
export const NO_NAME = 'Walk-in';
