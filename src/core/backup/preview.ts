import type { PickedDocument } from '../ports/documents';
import { BackupError, type Refusal } from './contents';
import { applyImport, planImport, type ImportPlan } from './import';
import { readFile } from './read-file';
import type { BackupStores } from './stores';

export interface ImportPreview extends ImportPlan {
  apply(withSettings: boolean): Promise<void>;
}

/** What a file would add, or why it is refused. Nothing changes until `apply`. */
export async function previewImport(
  stores: BackupStores,
  document: PickedDocument,
  now: string,
): Promise<ImportPreview | Refusal> {
  try {
    const file = await readFile(document, now);
    return { ...(await planImport(stores, file)), apply: (withSettings) => applyImport(stores, file, withSettings) };
  } catch (error) {
    if (error instanceof BackupError) return error.refusal;
    throw error;
  }
}
