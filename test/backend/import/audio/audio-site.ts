import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { importAudio } from '../../../../backend/import/audio/import-audio';
import { planAudio, type AudioOptions } from '../../../../backend/import/audio/plan';
import type { Speech } from '../../../../backend/import/audio/speech';
import { languageFields } from '../../../../backend/import/languages';
import { createReport } from '../../../../backend/import/report';
import { openSite } from '../../../../backend/import/site/site';
import { createLiveUpstream } from '../../../../backend/import/upstream/live';
import { createMirror } from '../../../../backend/import/upstream/mirror';
import type { Fetch } from '../../../../backend/import/upstream/transfer';
import { audioPath } from '../../../../src/catalog/audio-source';
import { allVerses } from '../../../../src/quran/verse-key';

interface RunOptions {
  only?: string[];
  /** That of a local upstream. Without it, the run reads the mirror at `root/mirror`. */
  fetch?: Fetch;
  /** Takes the place of every speech program. */
  speech?: Speech;
  /** Ends the run before it writes the catalog. */
  interrupted?: boolean;
}

/** A scratch content folder, `dir`, that audio is imported into. */
export function createAudioSite() {
  const root = mkdtempSync(join(tmpdir(), 'audio-site-'));
  const [dir, cacheDir] = [join(root, 'content'), join(root, 'cache')];

  return {
    root,
    dir,
    async import(options: AudioOptions, { only, fetch, speech, interrupted }: RunOptions = {}) {
      const plan = await planAudio(options);
      if (speech) plan.spanishSpeech = speech;
      if (speech) plan.narrations.forEach((narration) => (narration.speech = speech));
      const upstream = fetch
        ? createLiveUpstream({ fetch, cacheDir, progress() {}, gapMs: 0, backoffMs: 1 })
        : createMirror(join(root, 'mirror'));
      const [site, report] = [await openSite(dir), createReport(() => {})];
      await importAudio({ upstream, site, report, cacheDir, includeUnstated: false, only }, plan);
      if (!interrupted) await site.writeCatalog();
      return {
        sources: Object.fromEntries(site.catalog().audioSources.map((source) => [source.id, source])),
        outcomes: Object.fromEntries(report.outcomes.map((outcome) => [outcome.id, outcome])),
      };
    },
    /** A translation whose text only names its pack and verse. */
    async publishPack(id: string, language: string, { texts = {}, withheld = [], preferred = true } = {}) {
      const site = await openSite(dir);
      const fields = languageFields(language);
      const kept = allVerses().filter((key) => !withheld.includes(key));
      const verses = { ...Object.fromEntries(kept.map((key) => [key, `Text of ${id} ${key}`])), ...texts };
      await site.publishPack({
        entry: { id, kind: 'translation', label: id, preferred, ...fields },
        render: (version) => JSON.stringify({ id, version, ...fields, verses, withheld }),
      });
      await site.writeCatalog();
    },
    /** Writes files under `root/folder`, and gives that path. */
    write(folder: string, files: Record<string, string | Buffer>) {
      for (const [name, data] of Object.entries(files)) {
        mkdirSync(dirname(join(root, folder, name)), { recursive: true });
        writeFileSync(join(root, folder, name), data);
      }
      return join(root, folder);
    },
    file: (id: string, key) => readFileSync(join(dir, audioPath(id, key))),
    remove: () => rmSync(root, { recursive: true }),
  };
}
