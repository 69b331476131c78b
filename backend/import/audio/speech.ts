import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parseArgsStringToArgv } from 'string-argv';
import { AbsentError } from '../errors';

export const ESPEAK_COMMAND = 'espeak-ng -v {voice} -s 150 -b 1 --stdin -w {wav}';

const TIMEOUT_MS = 300_000;
const MP3_SETTINGS = ['-ac', '1', '-codec:a', 'libmp3lame', '-b:a', '48k', '-compression_level', '7'];

export interface Speech {
  /** Tells one program, or one set of its options, from another. */
  command: string;
  /** An MP3 for each text. Throws `AbsentError` where a program is not installed. */
  read(texts: readonly string[], voice: string): Promise<Buffer[]>;
}

async function runProgram([program, ...args]: string[], input = ''): Promise<void> {
  const running = promisify(execFile)(program, args, { timeout: TIMEOUT_MS });
  // A program that stops early closes the pipe, and its own message says more than that error.
  running.child.stdin?.on('error', () => {}).end(input);
  await running.catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new AbsentError(`${program} is not installed`) : error;
  });
}

/** A program that reads text on its standard input and writes the file `{wav}`. No shell sees the command or the text. */
export function speechProgram(command: string): Speech {
  if (!command.includes('{wav}'))
    throw new Error(`--speech needs {wav} for the file to write, as in: ${ESPEAK_COMMAND}`);
  const words = parseArgsStringToArgv(command);

  async function read(texts: readonly string[], voice: string): Promise<Buffer[]> {
    const folder = await mkdtemp(join(tmpdir(), 'narration-'));
    try {
      const wavs = texts.map((_, index) => join(folder, `${index}.wav`));
      for (const [index, wav] of wavs.entries()) {
        const filled = words.map((word) =>
          word.replace(/\{(voice|wav)\}/g, (name) => (name === '{wav}' ? wav : voice)),
        );
        await runProgram(filled, texts[index]);
      }
      // Starting ffmpeg takes longer than encoding a verse, so one run encodes them all.
      const outputs = wavs.flatMap((wav, index) => ['-map', String(index), ...MP3_SETTINGS, `${wav}.mp3`]);
      await runProgram(['ffmpeg', '-v', 'error', ...wavs.flatMap((wav) => ['-i', wav]), ...outputs]);
      return await Promise.all(wavs.map((wav) => readFile(`${wav}.mp3`)));
    } finally {
      await rm(folder, { recursive: true });
    }
  }

  return { command, read };
}
