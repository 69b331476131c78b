import { parse, type PathCommand } from 'opentype.js';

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
  let rest = '';
  let pen: PathCommand & { x: number; y: number } = first;
  let contourStart = pen;
  const to = (x: number, y: number): string => `${x - pen.x}${y > pen.y ? '' : ' '}${pen.y - y}`;

  for (const command of commands.slice(1)) {
    if (command.type === 'Z') {
      rest += 'z';
      pen = contourStart;
      continue;
    }
    const end = to(command.x, command.y);
    if (command.type === 'Q') {
      const smooth = pen.type === 'Q' && command.x1 === 2 * pen.x - pen.x1 && command.y1 === 2 * pen.y - pen.y1;
      rest += smooth ? `t${end}` : `q${to(command.x1, command.y1)} ${end}`;
    } else if (command.type === 'M') {
      rest += `m${end}`;
      contourStart = command;
    } else if (end === '0 0') continue;
    else rest += `l${end}`;
    pen = command;
  }
  return { x: first.x, y: first.y, rest };
}

/** Reads outlines from the font as they are needed, since its terms allow no copy of them in another form. */
export function readOutlines(font: Uint8Array): DrawGlyph {
  const { glyphs } = parse(font.slice().buffer, { lowMemory: true });
  const outlines: (Outline | undefined)[] = [];
  return (glyph, x, y) => {
    const outline = (outlines[glyph] ??= toOutline(glyphs.get(glyph).path.commands));
    return `M${x + outline.x} ${-y - outline.y}${outline.rest}`;
  };
}
