export function useNoticeDelivery() {}
