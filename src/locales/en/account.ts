export const account = {} as const;

export const accountRefusals = {};
