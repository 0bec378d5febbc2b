import type { clients as english } from '../en/clients';
import type { Polish } from '../translation';

export const clients: Polish<typeof english> = {};
