export interface NetworkResponse {
  status: number;
  header(name: string): string | undefined;
  /** The next bytes of the body, or nothing at its end. Rejects when the connection is cut. */
  read(): Promise<Uint8Array | undefined>;
}

export interface NetworkPort {
  /** Has no time-out. Aborting rejects the request, or the `read` under way. */
  get(url: string, options: { headers: Record<string, string>; signal: AbortSignal }): Promise<NetworkResponse>;
  /** Whether the device has a connection, which does not promise that the backend answers. */
  isOnline(): Promise<boolean>;
  /** May repeat `true`, as when Wi-Fi gives way to mobile data. */
  onOnlineChange(listener: (online: boolean) => void): () => void;
}
