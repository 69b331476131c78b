export interface DevicePort {
  /** The reader's languages as BCP 47 tags, most wanted first. */
  languages(): readonly string[];
  /** The link that opened the app, if one did. */
  openingLink(): Promise<string | null | undefined>;
  /** Reports links opened while a phone app is running. */
  onLink(listener: (link: string) => void): () => void;
  onActiveChange(listener: (active: boolean) => void): () => void;
  /** The system's scheme, or on a phone the one last chosen with `showScheme`. */
  isDark(): boolean;
  onSchemeChange(listener: () => void): () => void;
  /** Colours what the phone draws over the app, such as alerts and its own buttons. */
  showScheme(chosen: 'system' | 'light' | 'dark', dark: boolean): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Shows a brief message, which screen readers announce. */
  toast(message: string, tone?: 'done' | 'error'): void;
  copy(text: string): Promise<void>;
}
