import type { QuickActions } from '@/src/services/quickActions';

export const quickActions: QuickActions = {};
