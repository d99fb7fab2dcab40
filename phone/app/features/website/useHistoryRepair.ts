/** A phone's web view has a history of its own. */
export function useHistoryRepair() {}
