import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentsPort } from '../core/ports/documents';

export const documents: DocumentsPort = {
  async pick() {
    // Any type is allowed, since phones know none for Quran for Android's `.backup`.
    const { assets } = await getDocumentAsync();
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
