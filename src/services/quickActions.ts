export const QUICK_ACTIONS = ['entry', 'scan'] as const;
export type QuickAction = (typeof QUICK_ACTIONS)[number];

/** The menu that a long press on the app's icon opens. */
export interface QuickActions {
  offer(titles: Record<QuickAction, string>): Promise<void>;
  /** Reports each choice once, the one that launched the app included. */
  onChosen(listener: (action: QuickAction) => void): () => void;
}
