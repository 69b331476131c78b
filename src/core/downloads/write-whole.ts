import type { FilesPort } from '../ports/files';

/** Writes by way of `part`, so that `to` never holds half a file. */
export async function writeWhole(
  files: FilesPort,
  { to, part }: { to: string; part: string },
  bytes: Uint8Array,
): Promise<void> {
  await files.remove(part);
  await files.append(part, bytes);
  await files.move(part, to);
}
