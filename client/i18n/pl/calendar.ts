import type { calendar as english } from '../en/calendar';
import type { Polish } from '../translation';

export const calendar: Polish<typeof english> = {};
