import type { salon as english } from '../en/salon';
import type { Polish } from '../translation';

export const salon: Polish<typeof english> = {};
