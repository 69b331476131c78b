import fc from 'fast-check';
import { packFile } from '../../../../src/core/downloads/pack-files';
import messages from '../../../../src/i18n/locales/en.json';
import { sampleTranslation, specificationOnly } from '../../../fakes/site';
import { startFaultyServer, type Fault, type FaultyServer } from './faulty-server';
import { startTrial } from './trial';

const old = sampleTranslation({ id: 'en-one' });
const hashed = sampleTranslation({ id: 'en-one', version: 2 });
const other = sampleTranslation({ id: 'en-one', version: 3 });

const plainly = (...types: string[]) => fc.record({ type: fc.constantFrom(...types) });
const fault = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constantFrom('cut', 'quiet-cut', 'stall', 'kill', 'flip'), at: fc.nat(300_000) }),
  },
  { weight: 2, arbitrary: plainly('hang-up', 'no-answer', 'trickle', 'portal', 'unlabelled-portal', 'endless') },
  { weight: 2, arbitrary: plainly('ignore-range', 'ignore-if-range', 'wrong-range') },
  fc.record({ type: fc.constant('status'), status: fc.constantFrom(404, 416, 429, 500, 503) }),
  fc.constantFrom(other.bytes, other.gzipped, Buffer.from('{"verses":')).map((body) => ({ type: 'body', body })),
  fc.record({ type: fc.constant('disk-fills'), capacity: fc.nat(400_000) }),
) as fc.Arbitrary<Fault>;

// Faults come in spells, as on a real network.
const spell = fc.tuple(fault, fc.integer({ min: 1, max: 4 })).map(([each, count]) => Array<Fault>(count).fill(each));

const schedule = fc.record({
  faults: fc.array(spell, { minLength: 1, maxLength: 5 }).map((spells) => spells.flat()),
  hasHashes: fc.boolean(),
  isUpdate: fc.boolean(),
  killedAfterCalls: fc.option(fc.nat(40), { nil: Infinity, freq: 2 }),
});

let server: FaultyServer;
beforeAll(async () => void (server = await startFaultyServer()));
afterAll(() => server.close());

test('under 500 schedules of faults, a download ends ready and identical, or failed with a message and resumable', async () => {
  const endings = new Set<string>();
  await fc.assert(
    fc.asyncProperty(schedule, async ({ faults, hasHashes, isUpdate, killedAfterCalls }) => {
      const pack = hasHashes ? hashed : specificationOnly(hashed);
      const trial = startTrial(server, pack);
      Object.assign(server.files, old.files);
      if (isUpdate) await trial.download([], old);

      trial.app().killAfter(killedAfterCalls);
      // Nothing but a hash can reveal a changed letter, and filling the size limit has a test of its own.
      const state = await trial.download(
        faults.filter(({ type }) => hasHashes || (type !== 'flip' && type !== 'endless')),
      );
      endings.add(state.failure ?? state.status);

      if (state.status !== 'ready') {
        expect(['failed', 'unavailable']).toContain(state.status);
        expect(messages.downloads.failure).toHaveProperty(state.failure!);
        expect(trial.phone.files.contents.has(packFile(pack.entry))).toBe(false);
        expect(state.installed).toEqual(isUpdate ? old.entry : undefined);
        expect(trial.holds(old)).toBe(isUpdate);
        trial.phone.files.capacity = Infinity;
        expect(await trial.download()).toMatchObject({ status: 'ready' });
      }
      expect(trial.holds()).toBe(true);
      expect(trial.fileNames()).toEqual(['v2.json']);
    }),
    { numRuns: 500, seed: 3, endOnFailure: true },
  );
  expect([...endings].sort()).toEqual(['damaged', 'portal', 'ready', 'storage-full', 'unavailable', 'unreachable']);
}, 300_000);
