import type { DevicePort } from '../core/ports/device';

export const toast: DevicePort['toast'] = (title, preset = 'done') => {
  import('./web-toaster').then(
    (toaster) => toaster.toast({ title, preset, duration: preset === 'error' ? 6 : 3 }),
    () => preset === 'error' && window.alert(title),
  );
};
