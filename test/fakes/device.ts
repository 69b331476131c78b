export function fakeDevice({ languages = ['en-GB'], link = null as string | null } = {}) {
  const activeListeners = new Set<(active: boolean) => void>();
  const linkListeners = new Set<(link: string) => void>();
  const device = {
    toasts: [] as string[],
    copied: [] as string[],
    wakeLocks: 0,
    setActive: (active: boolean) => activeListeners.forEach((listener) => listener(active)),
    openLink: (opened: string) => linkListeners.forEach((listener) => listener(opened)),

    languages: () => languages,
    openingLink: async () => link,
    onLink(listener: (link: string) => void) {
      linkListeners.add(listener);
      return () => void linkListeners.delete(listener);
    },
    onActiveChange(listener: (active: boolean) => void) {
      activeListeners.add(listener);
      return () => void activeListeners.delete(listener);
    },
    isDark: () => false,
    onSchemeChange: () => () => {},
    showScheme() {},
    keepAwake() {
      device.wakeLocks++;
      return () => void device.wakeLocks--;
    },
    toast: (message: string) => void device.toasts.push(message),
    copy: async (text: string) => void device.copied.push(text),
  };
  return device;
}
