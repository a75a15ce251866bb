export const couple = {} as const;
