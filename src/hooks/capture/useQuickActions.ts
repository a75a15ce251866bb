export function useQuickActions() {}
