export interface Graphics {
  /** Resolves once Skia may be imported. A browser has to fetch it first. */
  load(): Promise<void>;
}
