export type Stores = object;

export const appStores = (): Stores => ({});
