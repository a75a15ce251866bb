/** Receipt photos stay on the device that took them. An entry holds only the name. */
export interface ReceiptPhotos {
  keep(name: string, temporaryUri: string): Promise<void>;
  /** Null when the photo is not on this device. */
  uriOf(name: string): Promise<string | null>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Removes every photo, kept or not. */
  clear(): Promise<void>;
}
