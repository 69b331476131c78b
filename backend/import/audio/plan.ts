import type { VerseKey } from '../../../src/quran/verse-key';
import type { Narrator } from './narration';
import { describeOwnRecording, type OwnRecording } from './own-recordings';
import { parseAudioScope } from './scope';
import { PUBLIC_RECORDINGS } from './sources';
import { ESPEAK_COMMAND, speechProgram, type Speech } from './speech';

export const AUDIO_OPTIONS = {
  audio: { type: 'string' },
  recordings: { type: 'string', multiple: true },
  narrate: { type: 'string', multiple: true },
  speech: { type: 'string' },
} as const;

export interface AudioOptions {
  audio?: string;
  recordings?: string[];
  narrate?: string[];
  speech?: string;
}

export interface AudioPlan {
  scope: VerseKey[];
  /** True where `--audio` lists surahs, which are then narrated whatever a mirror holds. */
  surahsNamed: boolean;
  ownRecordings: OwnRecording[];
  narrations: (Narrator & { packId: string })[];
  /** Reads a Spanish that has no recording, and that `narrations` does not name. */
  spanishSpeech: Speech;
}

/** Checks the options before a run starts its hours of work. */
export async function planAudio({ audio, recordings = [], narrate = [], speech }: AudioOptions): Promise<AudioPlan> {
  if (speech !== undefined && narrate.length === 0) throw new Error('--speech needs a --narrate PACK=VOICE to read');
  const narrations = narrate.map((text) => {
    const [, packId, voice] = /^([^=]+)=(.+)$/.exec(text) ?? [];
    if (!voice) throw new Error(`--narrate takes PACK=VOICE, such as en-saheeh=en, not "${text}"`);
    return { packId, voice, speech: speechProgram(speech ?? ESPEAK_COMMAND) };
  });

  const ownRecordings = await Promise.all(recordings.map(describeOwnRecording));
  const ids = new Set(PUBLIC_RECORDINGS.map(({ voice }) => voice.id));
  for (const { folder, voice } of ownRecordings) {
    const id = voice.id.toLowerCase();
    if (ids.has(id) || id.endsWith('-synthetic')) throw new Error(`${folder} takes the id of another source: ${id}`);
    ids.add(id);
  }

  return {
    scope: parseAudioScope(audio),
    surahsNamed: audio !== undefined && audio !== 'all',
    ownRecordings,
    narrations,
    spanishSpeech: speechProgram(ESPEAK_COMMAND),
  };
}
