export interface DevicePort {
  /** The reader's languages as BCP 47 tags, most wanted first. */
  languages(): readonly string[];
  onActiveChange(listener: (active: boolean) => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Shows a brief message, which screen readers announce. */
  toast(message: string, tone?: 'done' | 'error'): void;
  copy(text: string): Promise<void>;
}
