import * as v from 'valibot';
import { IdSchema } from '../../catalog/fields';
import type { StoragePort } from '../ports/storage';
import type { SaveFailure, SaveResult } from '../records/saving';
import { createStoredValue, type StoredValue } from '../records/stored-value';

export const ARABIC_SIZE = { min: 18, max: 44, initial: 28 } as const;
export const TRANSLATION_SIZE = { min: 12, max: 28, initial: 17 } as const;
export const MAX_TRANSLATIONS = 2;

const size = ({ min, max, initial }: { min: number; max: number; initial: number }): v.GenericSchema<number> =>
  v.fallback(v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)), initial);

const off = v.fallback(v.boolean(), false);
const unchosen = v.fallback(v.nullable(IdSchema), null);

/** A field that is missing or wrong takes its default and leaves the others alone. Null follows the device or language. */
export const SettingsSchema = v.object({
  onboarded: off,
  uiLanguage: unchosen,
  translationIds: v.fallback(v.pipe(v.array(IdSchema), v.maxLength(MAX_TRANSLATIONS)), () => []),
  /** Until the reader has chosen, even none, the best pack for their language is fetched when verses are shown. */
  translationsChosen: off,
  showTranslit: v.fallback(v.nullable(v.boolean()), null),
  translitScript: unchosen,
  tajweed: off,
  wordByWord: off,
  wordsId: unchosen,
  tafsirId: unchosen,
  arabicSize: size(ARABIC_SIZE),
  transSize: size(TRANSLATION_SIZE),
  largeText: off,
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  palette: v.fallback(IdSchema, 'madinah'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export interface SettingsStore extends StoredValue<Settings> {
  set(changes: Partial<Settings>): Promise<SaveResult>;
}

export function createSettings(needs: {
  storage: StoragePort;
  onSaveFailure?(failure: SaveFailure): void;
}): SettingsStore {
  const stored = createStoredValue({
    ...needs,
    key: 'settings',
    version: 1,
    schema: SettingsSchema,
    initial: v.parse(SettingsSchema, {}),
  });
  return { ...stored, set: (changes) => stored.update((settings) => ({ ...settings, ...changes })) };
}
