export function usePendingTripRates() {}
