import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { Direction } from './direction';
import type { ColorRole } from './palettes';
import { directionMark, languageProps, startAlign, textSize } from './text-props';
import { makeStyles, useTheme } from './theme';
import { SERIF, typeScale } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  centered?: boolean;
}

/** Text in the interface's language. For a run inside it, nest React Native's own `Text`. */
export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: TextProps): ReactElement {
  const { colors, language, direction } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      // A web page has the interface's language already.
      accessibilityLanguage={language}
      {...Platform.select({ web: { dir: direction } })}
      {...props}
      style={[styles[variant], centered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

export interface ScriptTextProps extends NativeTextProps {
  language: string;
  direction: Direction;
  size?: number;
  leading?: number;
  color?: ColorRole;
  /** `own` starts at the text's own side, `layout` at the interface's. */
  align?: 'own' | 'layout' | 'center';
}

/** Text in a language and direction of its own, such as a translation or a language's name. */
export function ScriptText({
  language,
  direction,
  size = typeScale.body,
  leading = 1.7,
  color = 'ink',
  align = 'own',
  style,
  children,
  ...props
}: ScriptTextProps): ReactElement {
  const { colors, direction: layout } = useTheme();
  const textAlign = align === 'center' ? align : startAlign(align === 'own' ? direction : layout, layout);
  return (
    <NativeText
      {...languageProps(language, direction)}
      {...props}
      style={[textSize(size, leading), { color: colors[color], textAlign, writingDirection: direction }, style]}
    >
      {directionMark(direction)}
      {children}
    </NativeText>
  );
}

const useStyles = makeStyles(({ direction, fontFamily, leading }) => {
  const face = (size: number, style: TextStyle = {}): TextStyle => ({
    ...textSize(size, leading),
    textAlign: startAlign(direction, direction),
    writingDirection: direction,
    // A supplied font has one weight, and Android drops it for the system's when asked for another.
    ...(fontFamily ? { fontFamily } : style),
  });
  return {
    display: face(typeScale.display, { fontFamily: SERIF }),
    title: face(typeScale.title, { fontFamily: SERIF }),
    heading: face(typeScale.heading, { fontWeight: '600' }),
    body: face(typeScale.body),
    label: face(typeScale.label, { fontWeight: '600' }),
    caption: face(typeScale.caption),
    centered: { textAlign: 'center' },
  };
});
