import { hours } from './content';
import type { Blueprint } from './set-up-salon';

/** Open every day, so that it is at work whenever it is first seen. */
export const SMALL_SALON: Blueprint = {
  name: 'Sample Barbershop',
  openingHours: [
    ...hours([1, 2, 3, 4, 5], '09:00', '19:00'),
    ...hours([6], '09:00', '17:00'),
    ...hours([7], '10:00', '15:00'),
  ],
  team: [
    {
      name: 'Adam',
      workingHours: [
        ...hours([1, 2, 3, 4, 5, 6], '09:00', '17:00'),
        ...hours([7], '10:00', '14:00'),
      ],
    },
    {
      name: 'Bartek',
      workingHours: [
        ...hours([1, 2, 3, 4, 5], '10:00', '19:00'),
        ...hours([6], '09:00', '15:00'),
        ...hours([7], '10:00', '15:00'),
      ],
    },
    {
      name: 'Celina',
      workingHours: [
        ...hours([1, 2, 3, 4, 5], '09:00', '13:00'),
        ...hours([1, 2, 3, 4, 5], '15:00', '19:00'),
        ...hours([6], '09:00', '14:00'),
      ],
      skips: ['Hot towel shave'],
      frontDesk: true,
    },
    {
      name: 'Darek',
      workingHours: [
        ...hours([2, 3, 4, 5], '11:00', '19:00'),
        ...hours([6], '10:00', '17:00'),
        ...hours([7], '10:00', '15:00'),
      ],
      skips: ['Grey blending'],
    },
  ],
  clients: 640,
  accountEvery: 3,
  ageDays: 400,
};
