export interface PickedDocument {
  readonly sizeBytes: number;
  read(): Promise<Uint8Array>;
}

/** Files that the reader carries into and out of the app. */
export interface DocumentsPort {
  /** Resolves to null when the reader picks nothing. */
  pick(): Promise<PickedDocument | null>;
  /** A download in a browser, and the share options on a phone. */
  saveJson(name: string, json: string): Promise<void>;
}
