import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

const NASTALIQ = 'NotoNastaliqUrdu';

/** Urdu's readers expect Nastaliq, which Android and most desktops lack. Every other language uses the system's fonts. */
export function useInterfaceFont(language: string): string | undefined {
  const wanted = language === 'ur';
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!wanted) return;
    loadAsync(
      NASTALIQ,
      require('@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf'),
    ).then(
      () => setLoaded(true),
      // The system's Arabic font still shows every letter.
      () => setLoaded(false),
    );
  }, [wanted]);
  return wanted && loaded ? NASTALIQ : undefined;
}
