export const merchantRules = {} as const;
