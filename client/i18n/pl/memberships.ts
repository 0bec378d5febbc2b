import type { memberships as english } from '../en/memberships';
import type { Polish } from '../translation';

export const memberships: Polish<typeof english> = {};
