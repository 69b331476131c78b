import type { DevicePort } from '../core/ports/device';

/** A browser's own parts follow the page's `color-scheme`. */
export const showScheme: DevicePort['showScheme'] = () => {};
