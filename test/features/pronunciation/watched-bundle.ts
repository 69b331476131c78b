import { fakePorts } from '../../fakes/ports';

/** The real bundled pieces, with a record of those read and a way to make some fail. */
export function watchedBundle() {
  const { bundle } = fakePorts();
  const watched = {
    ...bundle,
    names: [] as string[],
    failing: '',
    read(name: string) {
      watched.names.push(name);
      return name === watched.failing ? Promise.reject(new Error('offline')) : bundle.read(name);
    },
  };
  return watched;
}
