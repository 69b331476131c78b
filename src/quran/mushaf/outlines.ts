import { parse, type PathCommand } from 'opentype.js';
import { toSigned, type CommonShapes } from './shapes';

/** SVG path data for a glyph whose origin is at x, y. Units are the font's, with y running down from the baseline. */
export type DrawGlyph = (glyph: number, x: number, y: number) => string;

interface Outline {
  x: number;
  y: number;
  /** All but the first move, in relative commands, so that one move places it. */
  rest: string;
}

function toOutline(commands: readonly PathCommand[]): Outline {
  const [first] = commands;
  if (first?.type !== 'M') return { x: 0, y: 0, rest: '' };
  const rest: string[] = [];
  let pen: PathCommand & { x: number; y: number } = first;
  let contourStart = pen;
  const to = (x: number, y: number): string => `${x - pen.x}${y > pen.y ? '' : ' '}${pen.y - y}`;

  for (const command of commands.slice(1)) {
    if (command.type === 'Z') {
      rest.push('z');
      pen = contourStart;
      continue;
    }
    const end = to(command.x, command.y);
    if (command.type === 'Q') {
      const smooth = pen.type === 'Q' && command.x1 === 2 * pen.x - pen.x1 && command.y1 === 2 * pen.y - pen.y1;
      rest.push(smooth ? `t${end}` : `q${to(command.x1, command.y1)} ${end}`);
    } else if (command.type === 'M') {
      rest.push(`m${end}`);
      contourStart = command;
    } else if (end === '0 0') continue;
    else rest.push(`l${end}`);
    pen = command;
  }
  return { x: first.x, y: first.y, rest: rest.join('') };
}

/** Reads outlines from the font as they are needed, since its terms allow no copy of them in another form. */
export function readOutlines(font: Uint8Array, composites: CommonShapes['composites']): DrawGlyph {
  const { glyphs } = parse(font.slice().buffer, { lowMemory: true });
  const outlines: (Outline | undefined)[] = [];

  function read(glyph: number): Outline {
    const { commands } = glyphs.get(glyph).path;
    // The library's own copy is many times the size of ours. In low-memory mode it reads an emptied slot again if asked.
    glyphs.push(glyph, undefined as never);
    return toOutline(commands);
  }

  return function draw(glyph, x, y) {
    const parts = composites[glyph];
    if (parts.length === 0) {
      const outline = (outlines[glyph] ??= read(glyph));
      return `M${x + outline.x} ${-y - outline.y}${outline.rest}`;
    }
    let data = '';
    for (let at = 0; at < parts.length; at += 3)
      data += draw(parts[at], x + toSigned(parts[at + 1]), y + toSigned(parts[at + 2]));
    return data;
  };
}
