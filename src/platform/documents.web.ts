import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentsPort } from '../core/ports/documents';

/** Browsers do not tell when they have read a download's data. */
const KEEP_DOWNLOAD_MS = 60_000;

export const documents: DocumentsPort = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },

  async saveJson(name, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  },
};
