import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { ReaderView } from '../../core/bookmark/bookmark';
import type { VerseKey } from '../../quran/verse-key';

export type TabRoutes = {
  Home: { badLink?: boolean } | undefined;
  Search: { q?: string } | undefined;
  Library: { segment?: 'favourites' | 'notes' | 'bookmark' } | undefined;
};

export type Routes = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without a view, the one last read in. `reached` marks the Reader's own report of where it is. */
  Reader: { verse: VerseKey; view?: ReaderView; reached?: boolean };
  /** Search over the Reader, so that going back returns to reading. */
  ReaderSearch: TabRoutes['Search'];
  Note: { verse: VerseKey; id?: string; packId?: string };
  Player: undefined;
  Settings: undefined;
  Language: undefined;
  Translations: undefined;
  Downloads: undefined;
  About: undefined;
};

export const useNavigate = (): NativeStackNavigationProp<Routes> => useNavigation<NativeStackNavigationProp<Routes>>();

/** Opens the Reader at a verse, going back to it if it is already open. */
export function useOpenVerse(): (verse: VerseKey, view?: ReaderView) => void {
  const navigation = useNavigate();
  return useCallback((verse, view) => navigation.navigate('Reader', { verse, view }, { pop: true }), [navigation]);
}
