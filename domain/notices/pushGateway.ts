import type { NoticeFields } from './notice';

export type PushPayload = NoticeFields & { id: string; createdAt: number };

type Stop = () => void;

/** The signed-in account's stored notices: reports them now, and again whenever they change. */
export type NoticeFeed = (onChange: (notices: readonly PushPayload[]) => void) => Stop;

/** Carries alerts to a person's phones. The server holds the sending end and the app the other. */
export interface PushGateway {
  /** Starts receiving on this phone for the account whose feed is given. */
  register(feed: NoticeFeed): Stop;
  /** Sends a payload once for each id. Resolves to false for a repeat. */
  send(userId: string, payload: PushPayload): Promise<boolean>;
  /** A new registration hears earlier payloads again, so none is lost while the app is closed. */
  onReceive(listener: (payload: PushPayload) => void): Stop;
}
