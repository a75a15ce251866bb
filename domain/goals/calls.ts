export type GoalRefusal = never;
