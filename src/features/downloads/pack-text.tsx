import type { ReactElement } from 'react';
import type { PackEntry } from '../../catalog/pack-entry';
import { ScriptText, type ScriptTextProps } from '../../ui/text';
import { SERIF } from '../../ui/tokens';
import { useSettings } from '../common/services';
import { usePackFont } from './use-pack-font';

interface PackTextProps extends Omit<ScriptTextProps, 'language'> {
  entry: PackEntry;
}

/** Nastaliq hangs each word from a slope, and other right-to-left scripts stack marks above and below. */
const LEADING = { nastaliq: 2.4, rtl: 1.9, ltr: 1.7 };

/** A pack's prose at the reader's size, in the font that came with it. */
export function PackText({ entry, style, ...props }: PackTextProps): ReactElement {
  const size = useSettings((settings) => settings.transSize);
  const font = usePackFont(entry.fontId);
  const leading = LEADING[font?.includes('nastaliq') ? 'nastaliq' : props.direction];
  return (
    <ScriptText
      language={entry.language}
      size={size}
      leading={leading}
      {...props}
      style={[{ fontFamily: font ?? SERIF }, style]}
    />
  );
}
