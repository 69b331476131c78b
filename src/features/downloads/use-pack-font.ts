import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { usePack } from './use-pack';

/** The family of a downloaded font, once the system has it. Until then text is set in the system's own. */
export function usePackFont(fontId: string | undefined): string | undefined {
  const font = usePack('font', fontId).pack;
  const [family, setFamily] = useState(() => (fontId && isLoaded(fontId) ? fontId : undefined));
  useEffect(() => {
    if (!font) return;
    loadAsync(font.id, font.uri).then(
      () => setFamily(font.id),
      () => setFamily(undefined),
    );
  }, [font]);
  return family === fontId ? family : undefined;
}
