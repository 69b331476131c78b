import type { ReactElement } from 'react';
import { ScriptText } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { TOUCH_TARGET, typeScale } from '../../ui/tokens';

/** A letter of the alphabet, standing alone. */
export function ArabicLetter({ children, color }: { children: string; color?: string }): ReactElement {
  const { ink } = useTheme().colors;
  return (
    <ScriptText
      language="ar"
      direction="rtl"
      align="center"
      size={typeScale.display}
      style={{ minWidth: TOUCH_TARGET, color: color ?? ink }}
    >
      {children}
    </ScriptText>
  );
}
