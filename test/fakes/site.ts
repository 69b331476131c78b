import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { packPath, type PackEntry } from '../../src/catalog/pack-entry';
import { allVerses } from '../../src/quran/verse-key';

export const fingerprint = (bytes: Uint8Array) => ({
  sizeBytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

type Named = Partial<PackEntry> & { id: string };

/** The catalog entry and files that the backend publishes for a pack's content. */
export function published(fields: Named, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const gzipped = gzipSync(bytes);
  const entry: PackEntry = {
    kind: 'translation',
    language: fields.id.split('-')[0],
    label: `Label of ${fields.id}`,
    version: 1,
    ...fingerprint(bytes),
    gzip: fingerprint(gzipped),
    ...fields,
  };
  const path = packPath(entry);
  return { entry, bytes, gzipped, path, files: { [path]: bytes, [`${path}.gz`]: gzipped } };
}

export type Published = ReturnType<typeof published>;

export const sampleText = (id: string, key: string, version = 1) => `Sample ${key} of ${id} v${version}`;

/** A translation whose every verse is `sampleText`, but for what `content` gives. */
export function sampleTranslation(fields: Named, content: Record<string, any> = {}) {
  const { id, version = 1, language = id.split('-')[0], direction = 'ltr' } = fields;
  const verses = {
    ...Object.fromEntries(allVerses().map((key) => [key, sampleText(id, key, version)])),
    ...content.verses,
  };
  return published(fields, JSON.stringify({ id, language, direction, version, ...content, verses }));
}

/** The same pack from a backend that serves only the specification's fields and paths. */
export function specificationOnly(pack: Published): Published {
  const { id, kind, language, label, version, sizeBytes } = pack.entry;
  return { ...pack, entry: { id, kind, language, label, version, sizeBytes }, files: { [pack.path]: pack.bytes } };
}

/** The paths of a backend that publishes these packs, for `fakeNetwork`. */
export const siteOf = (...packs: Published[]): Record<string, Buffer> =>
  Object.assign(
    { 'catalog.json': Buffer.from(JSON.stringify({ packs: packs.map(({ entry }) => entry), audioSources: [] })) },
    ...packs.map(({ files }) => files),
  );
