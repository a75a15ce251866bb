export const plus = {} as const;

export const plusRefusals = { needsPlus: 'This needs Twopurse Plus.' };
