// Shapes a JSON list of words with HarfBuzz, sharing no code with the build. Jest cannot load HarfBuzz itself.
import * as hb from 'harfbuzzjs';
import { readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';

const font = new hb.Font(new hb.Face(new hb.Blob(readFileSync(process.argv[2]))));
const buffer = new hb.Buffer();

const shapes = (await json(process.stdin)).map((word) => {
  buffer.reset();
  buffer.addText(word);
  buffer.guessSegmentProperties();
  if (/^[٠-٩]+$/.test(word)) buffer.setDirection(hb.Direction.LTR);
  hb.shape(font, buffer);
  let pen = 0;
  return buffer.getGlyphInfosAndPositions().map(({ codepoint, xAdvance, xOffset, yOffset }) => {
    pen += xAdvance;
    return `${codepoint}@${pen - xAdvance + xOffset},${yOffset}`;
  });
});
process.stdout.write(JSON.stringify(shapes));
