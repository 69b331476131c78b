import { exportBackup } from '../../../src/core/backup/export';
import { applyImport, planImport } from '../../../src/core/backup/import';
import { readFile } from '../../../src/core/backup/read-file';
import { timeText } from '../../../src/core/records/entry';
import { documentOf } from '../../fakes/documents';

export const exported = async (device) => (await exportBackup(device, timeText(device.clock.now()))).json;

/** Imports text, bytes or an object, and returns the plan that the reader was shown. */
export async function importFile(device, file, withSettings = true) {
  const content = typeof file === 'string' || ArrayBuffer.isView(file) ? file : JSON.stringify(file);
  const contents = await readFile(documentOf(content), timeText(device.clock.now()));
  const plan = await planImport(device, contents);
  await applyImport(device, contents, withSettings);
  return plan;
}

export async function expectHarmlessAgain(device, file) {
  const { writes } = device.storage.counts;
  device.clock.skip(60_000);
  const { favourites, notes, replacements, bookmark, settings } = await importFile(device, file);
  expect([favourites, notes, replacements, bookmark, settings]).toEqual([[], [], [], {}, {}]);
  expect(device.storage.counts.writes).toBe(writes);
}
