import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AudioSource } from '../../catalog/audio-source';
import type { AudioDownload } from '../../core/audio-files/audio-download';
import { useServices } from '../common/services';
import { useCatalog } from '../downloads/use-catalog';

export const useAudioDownload = ({ id }: AudioSource): AudioDownload | undefined =>
  useStore(useServices().audioDownloads, (all) => all[id]);

/** The catalog's sources, and any on the device that it has dropped. */
export function useAudioSources(): { sources: AudioSource[]; held: AudioSource[] } {
  const listed = useCatalog().catalog?.audioSources ?? [];
  const stored = useStore(
    useServices().audioDownloads,
    useShallow((all) => Object.values(all).map(({ source }) => source)),
  );
  const held = stored.map((source) => listed.find(({ id }) => id === source.id) ?? source);
  return { sources: [...new Set([...listed, ...held])], held };
}
