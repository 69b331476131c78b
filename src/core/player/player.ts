import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AudioSource } from '../../catalog/audio-source';
import type { VerseKey } from '../../quran/verse-key';
import type { CatalogService } from '../catalog/catalog-service';
import type { DevicePort } from '../ports/device';
import type { StoragePort } from '../ports/storage';
import { createStoredValue, type ReadableStore } from '../records/stored-value';
import type { Driver, DriverPorts } from './driver';
import { DEFAULT_OPTIONS, RepeatSchema, type Options, type Repeat, type Voices } from './options';
import type { Command, Session } from './session';
import {
  SavedPlayerSchema,
  sourceOf,
  type PlayerState,
  type PlayerStatus,
  type Position,
  type SavedPlayer,
} from './state';

export interface PlayerPorts extends DriverPorts {
  storage: StoragePort;
  device: Pick<DevicePort, 'onActiveChange'>;
  catalog: Pick<CatalogService, 'subscribe' | 'refresh'>;
}

export interface Player extends ReadableStore<PlayerState> {
  /** Changes several times a second, so it is kept apart from the state. */
  position: ReadableStore<Position>;
  /** Restores the last listening, paused. */
  load(): Promise<void>;
  playFrom(verse: VerseKey): void;
  /** Resumes, or retries after an error. */
  play(): void;
  pause(): void;
  /** Pauses when playing or loading, and plays otherwise. */
  toggle(): void;
  stop(): void;
  next(): void;
  previous(): void;
  seek(positionMs: number): void;
  setVoices(voices: Voices): void;
  /** Throws on a count outside 1 to 10, or a range that does not run forwards within one surah. */
  setRepeat(repeat: Repeat): void;
  setPause(pause: Options['pause']): void;
  setSpeed(speed: Options['speed']): void;
  setSleepTimer(timer: number | 'end-of-surah' | null): void;
  /** Pauses listening and sounds part of a recording. Resolves when that is over, with the reason if it failed. */
  playClip: Driver['playClip'];
}

export const isListening = (status: PlayerStatus): boolean => status === 'playing' || status === 'loading';

/** The light side of the player, which start-up loads. The rules come with the first command. */
export function createPlayer(ports: PlayerPorts): Player {
  const { storage, device, clock } = ports;
  const initial: SavedPlayer = { options: DEFAULT_OPTIONS, step: null, positionMs: 0, durationMs: 0 };
  const saved = createStoredValue({ storage, key: 'player', version: 1, schema: SavedPlayerSchema, initial });
  const { setState, ...store } = createStore<PlayerState>(() => restingState(initial));
  const position = createStore<Position>(() => restingPosition(initial));
  let driver: Driver | undefined;
  let loading: Promise<Driver | undefined> | undefined;

  function save(): void {
    const { options, step } = store.getState();
    const { positionMs, durationMs } = position.getState();
    void saved.update(() => ({
      options,
      step,
      positionMs: Math.round(positionMs),
      durationMs: Math.round(durationMs),
    }));
  }

  function publish({ options, step, failure, positionMs, durationMs, readAt }: Session, status: PlayerStatus): void {
    position.setState({ positionMs, durationMs, readAt, speed: status === 'playing' ? options.speed : 0 });
    const state = { status, failure, step, source: sourceOf(options, step), options };
    if (shallow(state, store.getState())) return;
    setState(state);
    save();
  }

  async function loadDriver(): Promise<Driver | undefined> {
    try {
      const [{ createDriver }] = await Promise.all([import('./driver'), saved.load()]);
      // The chosen sources may have gained verses.
      void ports.catalog.refresh();
      device.onActiveChange((active) => active || save());
      return (driver = createDriver(ports, saved.getState(), publish));
    } catch {
      loading = undefined;
      if (store.getState().step) setState({ status: 'error', failure: 'unreachable' });
      return undefined;
    }
  }

  function send(command: Command): void {
    if (driver) return driver.send(command);
    const { step, options } = store.getState();
    const first =
      command.type === 'play-from' ? ({ verse: command.verse, part: 'recitation', play: 1, pass: 1 } as const) : step;
    if (first && (command.type === 'play' || command.type === 'play-from')) {
      setState({ status: 'loading', failure: null, step: first, source: sourceOf(options, first) });
      // So that Retry starts there, should the rules fail to load.
      if (first !== step) void saved.update((current) => ({ ...current, step: first, positionMs: 0, durationMs: 0 }));
    }
    void (loading ??= loadDriver()).then((loaded) => loaded?.send(command));
  }

  const set = (options: Partial<Options>): void => send({ type: 'set', options });

  function refreshSources(sources: readonly AudioSource[]): void {
    const refreshed = ({ mode, recitation, meaning }: Voices): Voices => {
      const current = (chosen?: AudioSource) => sources.find(({ id }) => id === chosen?.id) ?? chosen;
      return { mode, recitation: current(recitation), meaning: current(meaning) };
    };
    void saved.load().then(() => {
      const { options } = loading ? store.getState() : saved.getState();
      const voices = refreshed(options.voices);
      if (JSON.stringify(voices) !== JSON.stringify(options.voices)) set({ voices });
    });
  }

  ports.catalog.subscribe(({ audioSources }) => refreshSources(audioSources));

  return {
    ...store,
    position,
    async load() {
      await saved.load();
      if (loading) return;
      position.setState(restingPosition(saved.getState()));
      setState(restingState(saved.getState()));
    },
    playFrom: (verse) => send({ type: 'play-from', verse }),
    play: () => send({ type: 'play' }),
    pause: () => send({ type: 'pause' }),
    toggle: () => send({ type: isListening(store.getState().status) ? 'pause' : 'play' }),
    stop: () => send({ type: 'stop' }),
    next: () => send({ type: 'next' }),
    previous: () => send({ type: 'previous' }),
    seek: (positionMs) => send({ type: 'seek', positionMs }),
    setVoices: (voices) => set({ voices }),
    setRepeat: (repeat) => set({ repeat: v.parse(RepeatSchema, repeat) }),
    setPause: (pause) => set({ pause }),
    setSpeed: (speed) => set({ speed }),
    setSleepTimer: (timer) =>
      set({ timer: typeof timer === 'number' ? { minutes: timer, endsAt: clock.now() + timer * 60_000 } : timer }),
    playClip: async (...clip) => (await (loading ??= loadDriver()))?.playClip(...clip) ?? 'unreachable',
  };
}

const restingState = ({ options, step }: SavedPlayer): PlayerState => ({
  status: step ? 'paused' : 'idle',
  failure: null,
  step,
  source: sourceOf(options, step),
  options,
});

const restingPosition = ({ positionMs, durationMs }: SavedPlayer): Position => ({
  positionMs,
  durationMs,
  readAt: 0,
  speed: 0,
});
