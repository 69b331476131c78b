export function documentOf(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { sizeBytes: bytes.length, read: async () => bytes };
}

export function fakeDocuments() {
  const documents = {
    /** What the reader picks next; null when they cancel. */
    toPick: null as string | Uint8Array | null,
    saved: [] as { name: string; json: string }[],
    pick: async () => (documents.toPick === null ? null : documentOf(documents.toPick)),
    saveJson: async (name: string, json: string) => void documents.saved.push({ name, json }),
  };
  return documents;
}
