export const salon = {} as const;
