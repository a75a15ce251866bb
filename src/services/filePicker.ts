export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Lends the chosen file to `work` and keeps no copy after it. Null when none was chosen. */
  pick<Result>(work: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
}
