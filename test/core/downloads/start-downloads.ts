import { createCatalog } from '../../../src/core/catalog/catalog-service';
import { packState, type PackRef } from '../../../src/core/downloads/pack-state';
import { createPacks } from '../../../src/core/downloads/packs';
import { createTransfer } from '../../../src/core/downloads/transfer';
import { createTranslationChoice } from '../../../src/core/downloads/translation-choice';
import { createSettings } from '../../../src/core/settings/settings';
import { fakeClock } from '../../fakes/clock';
import { fakeFiles } from '../../fakes/files';
import { BACKEND_URL, fakeNetwork } from '../../fakes/network';
import { fakeStorage } from '../../fakes/storage';

/** What outlives the app. */
export const newPhone = (site: Record<string, Buffer | string | number> = {}) => ({
  backendUrl: BACKEND_URL,
  network: fakeNetwork(site),
  files: fakeFiles(),
  storage: fakeStorage(),
  clock: fakeClock(),
  languages: ['en-GB'],
});

export type Phone = ReturnType<typeof newPhone>;

/** One run of the app's download services. Once it is killed, its calls to the device never happen or return. */
export function startDownloads(phone: Phone) {
  let callsLeft = Infinity;
  let announceDeath: () => void;
  const killed = new Promise<void>((resolve) => (announceDeath = resolve));
  const mortal = <Port extends object>(port: Port): Port =>
    new Proxy(port, {
      get:
        (target: any, name) =>
        (...args: unknown[]) => {
          if (callsLeft-- > 0) return target[name](...args);
          announceDeath();
          return new Promise(() => {});
        },
    });

  const activeListeners: ((active: boolean) => void)[] = [];
  const ports = {
    ...phone,
    network: mortal(phone.network),
    files: mortal(phone.files),
    storage: mortal(phone.storage.otherTab()),
    device: {
      languages: () => phone.languages,
      onActiveChange(listener: (active: boolean) => void) {
        activeListeners.push(listener);
        return () => {};
      },
    },
  };
  const transfer = createTransfer(ports);
  const catalog = createCatalog(ports);
  const packs = createPacks({ ...ports, transfer, catalog });
  const settings = createSettings(ports);
  const choice = createTranslationChoice({ ...ports, settings, packs, catalog });
  void settings.load();

  return {
    ports,
    transfer,
    catalog,
    packs,
    settings,
    choice,
    killed,
    isDead: () => callsLeft < 0,
    stateOf: (ref: PackRef) => packState(packs.getState(), ref),
    foreground: () => activeListeners.forEach((listener) => listener(true)),
    killAfter: (calls: number) => void (callsLeft = calls),
    kill() {
      callsLeft = -1;
      announceDeath();
    },
  };
}
