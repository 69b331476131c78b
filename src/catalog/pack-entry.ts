import * as v from 'valibot';
import {
  CreditSchema,
  DirectionSchema,
  IdSchema,
  LanguageSchema,
  Sha256Schema,
  SizeSchema,
  VersionSchema,
} from './fields';

export const PackEntrySchema = v.object({
  id: IdSchema,
  kind: v.picklist(['translation', 'tafsir', 'words', 'timings', 'font']),
  language: LanguageSchema,
  label: v.string(),
  version: VersionSchema,
  sizeBytes: SizeSchema,
  sha256: v.optional(Sha256Schema),
  /** The same file gzipped, at its path plus `.gz`. */
  gzip: v.optional(v.object({ sizeBytes: SizeSchema, sha256: Sha256Schema })),
  direction: v.optional(DirectionSchema),
  /** The language's name in itself, and in English. */
  languageName: v.optional(v.string()),
  languageEnglishName: v.optional(v.string()),
  credit: v.optional(CreditSchema),
  /** The one to offer first among its language's packs of this kind. */
  preferred: v.optional(v.boolean()),
  /** The font pack that its script needs. */
  fontId: v.optional(IdSchema),
  /** For timings, the audio source that they belong to. */
  sourceId: v.optional(IdSchema),
});

export type PackEntry = v.InferOutput<typeof PackEntrySchema>;
export type PackKind = PackEntry['kind'];

const FOLDERS: Record<PackKind, string> = {
  translation: 'translations',
  tafsir: 'tafsirs',
  words: 'words',
  timings: 'timings',
  font: 'fonts',
};

export const packPath = ({ kind, id, version }: Pick<PackEntry, 'kind' | 'id' | 'version'>): string =>
  `${FOLDERS[kind]}/${id}/v${version}.${kind === 'font' ? 'ttf' : 'json'}`;
