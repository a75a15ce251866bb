export function usePendingRates() {}
