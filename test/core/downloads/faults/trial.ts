import { packFile } from '../../../../src/core/downloads/pack-files';
import { STALL_MS } from '../../../../src/core/downloads/request';
import { settle } from '../../../fakes/clock';
import { siteOf, type Published } from '../../../fakes/site';
import { newPhone, startDownloads } from '../start-downloads';
import type { Fault, FaultyServer } from './faulty-server';

/** A new phone that downloads `pack` from the faulty server. Pauses between retries are recorded and take no time. */
export function startTrial(server: FaultyServer, pack: Published) {
  const phone = { ...newPhone(), backendUrl: server.url };
  const pauses: number[] = [];
  const stallTimers = new Set<{ left: number; callback: () => void }>();
  phone.network.get = server.get;
  phone.clock.after = (ms, callback) => {
    const timer = { left: ms, callback };
    if (ms === STALL_MS) stallTimers.add(timer);
    else {
      pauses.push(ms);
      setImmediate(callback);
    }
    return () => void stallTimers.delete(timer);
  };

  let app = startDownloads(phone);
  const effects = {
    passTime: (ms: number) => stallTimers.forEach((timer) => (timer.left -= ms) <= 0 && timer.callback()),
    shrinkDisk: (capacity: number) => void (phone.files.capacity = capacity),
    killApp() {
      app.kill();
      // Closes the dead app's connection.
      effects.passTime(Infinity);
    },
  };
  Object.assign(server, { files: siteOf(pack), faults: [], offsets: [], bytesRead: 0, sendsEtags: true, effects });

  return {
    phone,
    pauses,
    app: () => app,
    /** Downloads to the end, starting the app again whenever it is killed. */
    async download(faults: Fault[] = [], { entry } = pack) {
      server.faults = [...faults];
      for (;;) {
        await Promise.race([app.packs.loaded.then(() => app.packs.download(entry)), app.killed]);
        if (!app.isDead()) break;
        app = startDownloads(phone);
      }
      app.killAfter(Infinity);
      await settle();
      return app.stateOf(entry)!;
    },
    holds: ({ entry, bytes } = pack) => phone.files.contents.get(packFile(entry))?.equals(bytes) ?? false,
    fileNames: () => [...phone.files.contents.keys()].map((path) => path.split('/').pop()),
  };
}
