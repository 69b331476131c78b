import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { Direction } from './direction';
import type { ColorRole } from './palettes';
import { directionMark, languageProps, startAlign, textSize } from './text-props';
import { makeStyles, useTheme, type Theme } from './theme';
import { SERIF, typeScale } from './tokens';
import { useCramped } from './use-cramped';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  centered?: boolean;
}

/** Nastaliq's own Latin letters and digits are small and run together, so text with no Urdu in it does without. */
const isForeign = (text: unknown): boolean => typeof text === 'string' && !/[\u0620-\u06ff]/.test(text);

/** Text in the interface's language. For a run inside it, nest React Native's own `Text`. */
export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: TextProps): ReactElement {
  const { colors, language, direction, fontFamily } = useTheme();
  const [own, system] = [useOwnFaces(), useSystemFaces()];
  const faces = fontFamily && !isForeign(props.children) ? own : system;
  return (
    <NativeText
      // A web page has the interface's language already.
      accessibilityLanguage={language}
      {...Platform.select({ web: { dir: direction } })}
      {...props}
      style={[faces[variant], centered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

/** Names a screen or sheet. It does not scroll away, so in large text it leaves the room to the content. */
export function Title(props: Omit<TextProps, 'variant'>): ReactElement {
  return <Text role="heading" aria-level={1} variant={useCramped() ? 'label' : 'title'} {...props} />;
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

/** A quiet line that stays in English in every interface, such as a credit. */
export function EnglishCaption(props: NativeTextProps): ReactElement {
  return (
    <ScriptText
      language="en"
      direction="ltr"
      align="layout"
      size={typeScale.caption}
      leading={1.4}
      color="inkSoft"
      {...props}
    />
  );
}

/** Below this size Nastaliq's dots run together. */
const SMALLEST_SUPPLIED = 15;

function facesOf({ direction, fontFamily, leading }: Theme): Record<keyof typeof typeScale, TextStyle> {
  const face = (size: number, style: TextStyle = {}): TextStyle => ({
    ...textSize(fontFamily ? Math.max(size, SMALLEST_SUPPLIED) : size, leading),
    // Otherwise a browser lets a long word push its neighbours off the screen.
    minWidth: 0,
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
  };
}

const useOwnFaces = makeStyles(facesOf);
const useSystemFaces = makeStyles((theme) => facesOf({ ...theme, fontFamily: undefined }));

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
