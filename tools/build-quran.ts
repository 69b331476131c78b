// Turns the npm packages into the bundled Quran. A step runs again only when its code or a source package changed.
import { buildSync } from 'esbuild';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PROJECT_ROOT, readPackageFile, sha256 } from './source/packages';
import { GENERATED_DIR, outputFile, type StepOutput } from './step';

const STEPS_DIR = join(__dirname, 'steps');
const SOURCE_PACKAGES = [
  'quran-json',
  'quran-madina-html',
  'quran-meta',
  'kfgqpc-uthmanic-script-hafs-regular',
  'harfbuzzjs',
];

interface Stamp {
  inputs: string;
  outputs: string[];
}

const generated = (file: string): string => join(GENERATED_DIR, file);

function inputsOf(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return sha256(outputFiles[0].text + SOURCE_PACKAGES.map((name) => readPackageFile(`${name}/package.json`)).join());
}

async function runStep(step: string): Promise<string[]> {
  const entry = join(STEPS_DIR, `${step}.ts`);
  const stampFile = generated(`${step}.stamp`);
  const last = existsSync(stampFile) ? (JSON.parse(readFileSync(stampFile, 'utf8')) as Stamp) : undefined;
  const inputs = inputsOf(entry);
  if (last?.inputs === inputs && last.outputs.every((name) => existsSync(generated(outputFile(name)))))
    return last.outputs;

  console.error(`Building the bundled Quran: ${step}`);
  const { build } = (await import(pathToFileURL(entry).href)) as { build(): StepOutput | Promise<StepOutput> };
  const output = await build();
  for (const [name, data] of Object.entries(output)) writeFileSync(generated(outputFile(name)), data);
  for (const name of last?.outputs ?? []) if (!(name in output)) rmSync(generated(outputFile(name)), { force: true });
  writeFileSync(stampFile, JSON.stringify({ inputs, outputs: Object.keys(output) } satisfies Stamp));
  return Object.keys(output);
}

/** Metro bundles only the assets that a module names literally. */
function writeAssetIndex(pieces: string[]): void {
  const rows = pieces.map((name) => `  '${name}': () => require('./${outputFile(name)}'),\n`);
  const index = `export const PIECE_ASSETS: Record<string, () => number | string> = {\n${rows.join('')}};\n`;
  const file = generated('assets.ts');
  if (!existsSync(file) || readFileSync(file, 'utf8') !== index) writeFileSync(file, index);
}

async function main(): Promise<void> {
  mkdirSync(GENERATED_DIR, { recursive: true });
  // The other steps import the tables.
  const steps = new Set(['tables', ...readdirSync(STEPS_DIR).map((file) => parse(file).name)]);
  const outputs: string[] = [];
  for (const step of steps) outputs.push(...(await runStep(step)));
  writeAssetIndex(outputs.filter((name) => !name.endsWith('.ts')));
}

void main();
