export function useWidgetUpkeep() {}
