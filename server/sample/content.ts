/** The made-up people and price list of the sample salons. */
import type { HoursRange } from '@barbershop/core';
import { cycle } from './random';

const words = (text: string) => text.trim().split(/\s+/);

// The demo signs in as the client whose address sorts first: the first of these.
const FIRST_NAMES = words(`
  Łukasz Paweł Michał Jakub Piotr Tomasz Krzysztof Marcin Rafał Wojciech Mikołaj
  Kamil Grzegorz Szymon Błażej Maciej Przemysław Filip Radosław Kacper Jędrzej
  Mateusz Stanisław Igor Sławomir Dawid Józef Oskar Bolesław Hubert Norbert`);

const LAST_NAMES = words(`
  Wiśniewski Nowak Wójcik Kowalczyk Kamiński Lewandowski Zieliński Szymański
  Woźniak Dąbrowski Kozłowski Jankowski Mazur Kwiatkowski Krawczyk Piątek Żak
  Grabowski Pawłowski Michalski Król Wieczorek Jabłoński Wróbel Stępień Górski
  Sikora Ostrowski Pietrzak Jaźwiński Bąk Sadowski Włodarczyk Głowacki Kołodziej
  Sokołowski Żurawski Baran Śliwa Czerwiński Gołębiowski`);

/** The lists' lengths share no factor, so names repeat only after this many. */
export const DISTINCT_NAMES = FIRST_NAMES.length * LAST_NAMES.length;

export const clientName = (index: number) =>
  index === 0
    ? 'Adrian Wiśniewski'
    : `${cycle(FIRST_NAMES, index)} ${cycle(LAST_NAMES, index)}`;

export const NOTES = [
  'Number 2 on the sides, scissors on top.',
  'Sensitive skin: no aftershave.',
  'Low fade, keeps the fringe long.',
  'Often ten minutes late. Call the day before.',
  'Likes an espresso and a quiet chair.',
  'Growing the beard out: tidy the neckline only.',
  'Cowlick at the crown, do not cut it short.',
];

export const BOOKING_NOTES = [
  'Wedding on Sunday: not too short.',
  'Bringing a photo of the cut.',
  'Has a train to catch straight after.',
];

export const CANCEL_REASONS = [
  'The client called to cancel',
  'The client is ill',
  'Booked by mistake',
];

/** `share` is how often it is booked, against the others. */
export const MENU = [
  { name: 'Haircut', durationMin: 30, priceMinor: 7000, share: 6 },
  { name: 'Skin fade', durationMin: 45, priceMinor: 9000, share: 3 },
  { name: 'Cut and beard', durationMin: 60, priceMinor: 12000, share: 3 },
  { name: 'Beard trim', durationMin: 30, priceMinor: 5000, share: 2 },
  { name: 'Buzz cut', durationMin: 15, priceMinor: 4000, share: 2 },
  { name: 'Hot towel shave', durationMin: 45, priceMinor: 8000, share: 1 },
  { name: 'Line-up', durationMin: 15, priceMinor: 3000, share: 1 },
  { name: 'Grey blending', durationMin: 30, priceMinor: 6000, share: 1 },
];

export const PLANS = [
  {
    name: 'Five haircuts',
    covers: ['Haircut', 'Skin fade', 'Buzz cut'],
    visits: 5,
    validityDays: 120,
    priceMinor: 30000,
  },
  {
    name: 'Full service',
    covers: MENU.map(({ name }) => name),
    visits: 10,
    validityDays: 180,
    priceMinor: 90000,
  },
  {
    name: 'Beard club',
    covers: ['Beard trim', 'Hot towel shave', 'Line-up'],
    visits: 4,
    validityDays: 60,
    priceMinor: 18000,
  },
];

export const hours = (
  weekdays: number[],
  open: string,
  close: string,
): HoursRange[] => weekdays.map((weekday) => ({ weekday, open, close }));
