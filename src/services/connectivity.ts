export interface Connectivity {
  /** Reports whether the device has a network, at once and then on every change. */
  watch(onChange: (connected: boolean) => void): () => void;
}
