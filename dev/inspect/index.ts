// Prints what the app's own modules and bundled data yield for one topic: `npm run -s inspect -- TOPIC`.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';

const TOPICS_DIR = join(__dirname, 'topics');

async function main(topic: string): Promise<void> {
  const topics = readdirSync(TOPICS_DIR).map((file) => parse(file).name);
  if (!topics.includes(topic)) {
    console.error(`usage: npm run -s inspect -- ${topics.join('|')}`);
    process.exit(2);
  }
  const { rows } = (await import(pathToFileURL(join(TOPICS_DIR, `${topic}.ts`)).href)) as { rows(): Promise<string[]> };
  process.stdout.write((await rows()).map((row) => `${row}\n`).join(''));
}

void main(process.argv[2]);
