export interface SharePort {
  /**
   * Opens the device's share options. Resolves to false where there are none. Whether the reader went on to share
   * is unknown: Android does not tell.
   */
  offer(text: string): Promise<boolean>;
}
