export interface LocalNotification {
  /** A later notification with the same id takes this one's place. */
  id: string;
  /** Android lets people silence each topic by itself. */
  topic: 'budgets' | 'bills' | 'entries';
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route?: string;
  /** A button. It opens a route, because the app may have been closed since. */
  action?: { label: string; route: string };
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  /** The system asks the person if it still may. Resolves to whether they are allowed now. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's page on which a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** Resolves to false, having shown nothing, without the permission. */
  show(notification: LocalNotification): Promise<boolean>;
  /** Shows it at an instant, with the app closed too. An instant that has passed is skipped. */
  schedule(notification: LocalNotification, at: number): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes them, whether shown or scheduled. */
  cancel(ids: readonly string[]): Promise<void>;
  clearAll(): Promise<void>;
  /** Reports the route of each tap, the one that launched the app included. */
  onOpen(listener: (route: string) => void): () => void;
}
