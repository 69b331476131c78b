import type { VerseKey } from '../../../src/quran/verse-key';
import { AbsentError } from '../errors';
import type { Outcome } from '../report';
import { importSource, type ImportRun } from '../run';
import { dropWithheld, narrate, narrationId, narratorMark, readNarrationRecord, type Narrator } from './narration';
import { importOwnRecording } from './own-recordings';
import type { AudioPlan } from './plan';
import { importPublicRecording, versesOnOffer } from './public-recordings';
import { PUBLIC_RECORDINGS, RECITERS } from './sources';

/** These have no public recording. espeak-ng names its voices by the same tags. */
const SPANISHES = ['es', 'es-419'];

const sameLanguage = (a: string, b: string): boolean =>
  new Intl.Locale(a).maximize().baseName === new Intl.Locale(b).maximize().baseName;

/** For a narration that an earlier run's `--narrate` made. */
async function keepNarration({ site }: ImportRun, id: string): Promise<Pick<Outcome, 'status' | 'notes'>> {
  const record = await readNarrationRecord(site, id);
  const pack = record && site.pack(record.packId);
  if (pack) return { status: await dropWithheld(site, pack), notes: ['Pass --narrate again to bring it up to date.'] };
  site.withdraw(id);
  return { status: 'withdrawn', notes: ['It was not finished, or its translation is no longer published.'] };
}

async function narrateSpanish(
  run: ImportRun,
  language: string,
  narrator: Narrator,
  scope: VerseKey[],
): Promise<Pick<Outcome, 'status' | 'notes'>> {
  const { packs, audioSources } = run.site.catalog();
  const voices = audioSources.filter((source) => source.language && sameLanguage(source.language, language));
  const recording = voices.find(({ synthetic }) => !synthetic);
  if (recording) {
    const status = run.site.withdraw(narrationId(language)) ? 'withdrawn' : 'skipped';
    return { status, notes: [`The recording ${recording.id} takes its place.`] };
  }
  const record = voices.length > 0 && (await readNarrationRecord(run.site, narrationId(language)));
  if (record && record.narrator !== narratorMark(narrator)) return keepNarration(run, narrationId(language));
  const editions = packs.filter((pack) => pack.kind === 'translation' && pack.language === language);
  const edition = editions.find(({ preferred }) => preferred) ?? editions[0];
  if (!edition) throw new AbsentError(`No ${language} translation is published.`);
  return { status: await narrate(run, edition, narrator, scope) };
}

async function importNarrations(run: ImportRun, plan: AudioPlan): Promise<void> {
  // A mirror holds a few recited verses, and narrating the thousands between them would take minutes.
  const scope = plan.surahsNamed ? plan.scope : await versesOnOffer(run.upstream, RECITERS[0].folderUrl, plan.scope);
  const narrated = new Set<string>();

  for (const { packId, ...narrator } of plan.narrations) {
    const pack = run.site.pack(packId);
    const id = narrationId(pack?.language ?? packId);
    await importSource(run, { kind: 'audio', id, terms: pack?.credit?.terms ?? 'own' }, async () => {
      if (narrated.has(id)) throw new Error(`--narrate names a second pack of one language, ${packId}.`);
      narrated.add(id);
      if (!pack) throw new Error(`--narrate names ${packId}, which is not a published pack.`);
      // What was asked for by name must not pass as merely absent.
      const status = await narrate(run, pack, narrator, scope).catch((error: unknown) => {
        throw error instanceof AbsentError ? new Error(error.message) : error;
      });
      return { status };
    });
  }

  for (const language of SPANISHES.filter((tag) => !narrated.has(narrationId(tag)))) {
    await importSource(run, { kind: 'audio', id: narrationId(language), terms: 'open' }, () =>
      narrateSpanish(run, language, { speech: plan.spanishSpeech, voice: language }, scope),
    );
    narrated.add(narrationId(language));
  }

  for (const { id, synthetic } of run.site.catalog().audioSources) {
    if (!synthetic || narrated.has(id)) continue;
    await importSource(run, { kind: 'audio', id, terms: 'own' }, () => keepNarration(run, id));
  }
}

/** Runs after the translations, which it may narrate. */
export async function importAudio(run: ImportRun, plan: AudioPlan): Promise<void> {
  for (const recording of plan.ownRecordings) await importOwnRecording(run, recording);
  if (plan.scope.length === 0) return;
  // The upstream paces each host, so this only lets different hosts work at once.
  await Promise.all(PUBLIC_RECORDINGS.map((recording) => importPublicRecording(run, recording, plan.scope)));
  await importNarrations(run, plan);
}
