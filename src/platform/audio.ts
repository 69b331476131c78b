import type { AudioPort } from '../core/ports/audio';

export const audio: AudioPort = {
  async prepare() {
    const { configureSession, openPlaylist } = await import('./playlist');
    await configureSession();
    return openPlaylist;
  },
};
