export const subLedgers = {} as const;

export const ledgerRefusals = {};
