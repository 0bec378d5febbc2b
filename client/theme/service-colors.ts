import type { ServiceColor } from '@barbershop/core';

/** Dark enough to stand out as a stripe on every status's fill. */
export const serviceColors: Record<ServiceColor, string> = {
  green: '#047857',
  blue: '#2563EB',
  orange: '#EA580C',
  purple: '#9333EA',
  pink: '#DB2777',
  teal: '#0891B2',
  brown: '#854D0E',
  slate: '#334155',
};
