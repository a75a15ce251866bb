export const goals = {} as const;

export const goalRefusals = {};
