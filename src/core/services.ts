import { createMushaf, type Mushaf } from '../quran/mushaf/mushaf';
import type { Pieces } from '../quran/pieces';
import { createQuranText, type QuranText } from '../quran/text';
import { createAudioDownloads, type AudioDownloads } from './audio-files/audio-downloads';
import { createBookmark, type BookmarkStore } from './bookmark/bookmark';
import { createCatalog, type CatalogService } from './catalog/catalog-service';
import { createPacks, type Packs } from './downloads/packs';
import { createTransfer } from './downloads/transfer';
import { createTranslationChoice, type TranslationChoice } from './downloads/translation-choice';
import { createPlayer, type Player } from './player/player';
import type { Ports } from './ports';
import { createRecords, type Records } from './records/records';
import type { SaveFailure } from './records/saving';
import { createSettings, type SettingsStore } from './settings/settings';

export interface AppSetup {
  ports: Ports;
  backendUrl: string;
}

export interface Services extends Ports {
  backendUrl: string;
  quranText: QuranText;
  mushaf: Pieces<Mushaf>;
  settings: SettingsStore;
  bookmark: BookmarkStore;
  catalog: CatalogService;
  packs: Packs;
  translationChoice: TranslationChoice;
  records: Records;
  player: Player;
  audioDownloads: AudioDownloads;
}

export function createServices(
  { ports, backendUrl }: AppSetup,
  onSaveFailure?: (failure: SaveFailure) => void,
): Services {
  const { storage, clock, bundle } = ports;
  const backend = { ...ports, backendUrl };
  const base = { ...backend, catalog: createCatalog(backend), transfer: createTransfer(backend) };
  const settings = createSettings({ storage, onSaveFailure });
  const packs = createPacks(base);
  return {
    ...base,
    settings,
    packs,
    quranText: createQuranText(bundle.read),
    mushaf: createMushaf(bundle.read),
    bookmark: createBookmark({ storage, clock, onSaveFailure }),
    translationChoice: createTranslationChoice({ ...base, settings, packs }),
    records: createRecords(ports),
    player: createPlayer(base),
    audioDownloads: createAudioDownloads(base),
  };
}
