export const trips = {} as const;

export const tripRefusals = {};
