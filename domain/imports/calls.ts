export type ImportRefusal = never;
