import type { customer as english } from '../en/customer';
import type { Polish } from '../translation';

export const customer: Polish<typeof english> = {};
