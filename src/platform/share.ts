import { Share } from 'react-native';
import type { SharePort } from '../core/ports/share';

export const share: SharePort = {
  offer: (message) =>
    Share.share({ message }).then(
      () => true,
      // Browsers reject with this name when the reader closes the options.
      (error: Error) => error.name === 'AbortError',
    ),
};
