export interface ClockPort {
  /** Milliseconds since 1970. */
  now(): number;
  /** Calls back later and returns what cancels it. Android runs no timer while the app is in the background. */
  after(ms: number, callback: () => void): () => void;
}
