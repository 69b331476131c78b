import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { PackEntry } from '../../catalog/pack-entry';
import { ScriptText, type ScriptTextProps } from '../../ui/text';
import { SERIF } from '../../ui/tokens';
import { useSettings } from '../common/services';
import { spacingOf, type Spacing } from './pack-spacing';
import { usePackFont } from './use-pack-font';

interface PackTextProps extends Omit<ScriptTextProps, 'language' | 'leading'> {
  entry: PackEntry;
}

/** Phones draw a text only inside its box. This widens the box to hold every mark, and moves nothing. */
function roomForInk(spacing: Spacing, size: number, shortened: boolean): TextStyle {
  const [above, beside] = [spacing.above, spacing.beside].map((ems) => Math.ceil(ems * size));
  // Below a shortened text, a browser would show the top of the next line.
  const below = shortened ? 0 : Math.ceil(spacing.below * size);
  return {
    paddingTop: above,
    marginTop: -above,
    paddingBottom: below,
    marginBottom: -below,
    paddingHorizontal: beside,
    marginHorizontal: -beside,
    // A browser otherwise holds a shortened text to its parent's width.
    ...(shortened && { maxWidth: '200%' }),
  };
}

/** A pack's prose at the reader's size, in the font that came with it. */
export function PackText({ entry, style, ...props }: PackTextProps): ReactElement {
  const size = useSettings((settings) => props.size ?? settings.transSize);
  const font = usePackFont(entry.fontId);
  // By the font that it will have, so that lines keep their height when the font arrives.
  const spacing = spacingOf(entry.fontId, props.direction);
  return (
    <ScriptText
      {...props}
      language={entry.language}
      size={size}
      leading={spacing.leading}
      style={[{ fontFamily: font ?? SERIF }, roomForInk(spacing, size, !!props.numberOfLines), style]}
    />
  );
}
