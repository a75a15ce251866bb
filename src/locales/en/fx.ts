export const fx = {} as const;
