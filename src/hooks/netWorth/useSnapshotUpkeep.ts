export function useSnapshotUpkeep() {}
