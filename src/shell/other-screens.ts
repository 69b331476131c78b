// Every screen but the Reader, in one chunk: what two chunks share, Metro moves into the code that start-up loads.
export { DownloadsScreen as Downloads } from '../features/downloads/downloads-screen';
export { TranslationsScreen as Translations } from '../features/downloads/translations-screen';
export { NoteScreen as Note } from '../features/library/note-screen';
export { FirstRunScreen as FirstRun } from '../features/onboarding/first-run-screen';
export { PlayerScreen as Player } from '../features/player/player-screen';
export { AudioSetupSheet as AudioSetup } from '../features/player/setup-sheet';
export { SearchScreen as ReaderSearch } from '../features/search/search-screen';
export { AboutScreen as About } from '../features/settings/about-screen';
export { LanguageScreen as Language } from '../features/settings/language-screen';
export { SettingsScreen as Settings } from '../features/settings/settings-screen';
export { Tabs } from './tabs';
