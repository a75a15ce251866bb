export type QuickActions = object;
