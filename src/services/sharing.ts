export interface SharedFile {
  name: string;
  type: 'image/png' | 'text/csv' | 'application/json';
  content: string | Uint8Array;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  share(file: SharedFile): Promise<void>;
  /** Removes the copy that sharing left on the device. */
  clear(): Promise<void>;
}
