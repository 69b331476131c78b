/** Thrown by the storage and files ports when the device has no room. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}
