import type { account as english } from '../en/account';
import type { Polish } from '../translation';

export const account: Polish<typeof english> = {};
