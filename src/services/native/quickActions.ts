import type { QuickActions } from '../quickActions';

export const quickActions: QuickActions = {};
