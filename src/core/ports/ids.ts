export interface IdsPort {
  /** A random UUID. */
  next(): string;
}
