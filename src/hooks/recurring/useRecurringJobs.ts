export function useRecurringJobs() {}
