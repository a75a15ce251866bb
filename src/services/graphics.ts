export interface Graphics {
  /** Resolves once Skia may be imported. A browser has to fetch it first. */
  load(): Promise<void>;
  /** Addresses of the fonts that a text needs and that Skia cannot find by itself. */
  fallbackFonts(text: string): Promise<string[]>;
}
