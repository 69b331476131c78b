import { Parser } from 'htmlparser2';

const BLOCKS = /^(p|div|br|hr|li|tr|h[1-6]|blockquote|section)$/;
const UNSEEN = /^(script|style)$/;

function stripMarkup(html: string): string {
  let text = '';
  let unseen = false;
  const passTag = (name: string, opens: boolean): void => {
    if (UNSEEN.test(name)) unseen = opens;
    if (BLOCKS.test(name)) text += '\n';
  };
  new Parser({
    onopentag: (name) => passTag(name, true),
    onclosetag: (name) => passTag(name, false),
    ontext: (part) => (text += unseen ? '' : part),
  }).end(html);
  return text;
}

/** An entry's words without markup, a paragraph to a line. */
export const plainText = (entry: string): string =>
  (/[<&]/.test(entry) ? stripMarkup(entry) : entry)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
