import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentsPort } from '../core/ports/documents';

export const documents: DocumentsPort = {
  async pick() {
    // Any type is allowed, since phones know none for Quran for Android's `.backup`.
    // A copy would be made on Android's main thread, however large the file, and would leave the notes in the cache.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, read: () => file.bytes() };
  },

  async saveJson(name, json) {
    const file = new File(Paths.cache, name);
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
