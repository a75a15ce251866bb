export const imports = {} as const;

export const importRefusals = {};
