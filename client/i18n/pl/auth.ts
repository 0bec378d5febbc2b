import type { auth as english } from '../en/auth';
import type { Polish } from '../translation';

export const auth: Polish<typeof english> = {};
