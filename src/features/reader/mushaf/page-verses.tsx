import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTranslation } from '../../../i18n/translation';
import { versesOn, type PageFit, type Row } from '../../../quran/mushaf/page-layout';
import { FIRST_VERSE, verseOf, type VerseKey } from '../../../quran/verse-key';
import { useTheme } from '../../../ui/theme';
import { useNames } from '../../common/names';
import { useVerseMarks } from '../../library/use-verse-marks';
import { unitOf } from '../../verse/quran-line';
import { IN_ARABIC, spokenAs } from '../../verse/spoken';
import { useVerseText } from '../../verse/use-mushaf';
import { useReader } from '../reader-context';
import { useVerseActions } from '../use-verse-actions';

interface PageProps {
  rows: readonly Row[];
  fit: PageFit;
}

const DOT = 6;

const across = (from: number, rows: number, { rowHeight }: PageFit): ViewStyle => ({
  ...styles.across,
  top: from * rowHeight,
  height: rows * rowHeight,
});

interface VerseProps extends PageProps {
  verse: VerseKey;
  /** The row that it starts on, and how many other verses start there before it. */
  from: number;
  after: number;
  actions: ReturnType<typeof useVerseActions>;
}

function Verse({ verse, from, after, actions, rows, fit }: VerseProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openSheet } = useReader();
  const { favourite, note } = useVerseMarks(verse);
  const text = useVerseText(verse);

  const lines = rows.flatMap((row) => (row.kind === 'text' && versesOn(row).includes(verse) ? row.line : []));
  const line = lines[lines.length - 1];
  const [marker] = line.tokens.filter(({ key }) => key === verse).slice(-1);
  const dot = {
    left: (marker.left + marker.width / 2) * unitOf({ line, size: fit.size }) - DOT / 2,
    top: (from + lines.length - 0.5) * fit.rowHeight + fit.size * 0.66,
    backgroundColor: colors.primary,
  };
  return (
    <>
      <Pressable
        {...IN_ARABIC}
        role="button"
        testID={`mushaf-verse-${verse}`}
        aria-label={text ? `${text} ${verseOf(verse)}` : t('quran.verseNumber', { number: verseOf(verse) })}
        accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions].run(verse)}
        onPress={() => openSheet({ kind: 'actions', verse })}
        onAccessibilityTap={() => openSheet({ kind: 'actions', verse })}
        // Phones' screen readers go by position, so each verse starts lower than the one before.
        style={[across(from, lines.length, fit), { marginTop: after }]}
      />
      {(favourite || note) && <View testID={`mushaf-mark-${verse}`} style={[styles.dot, dot]} />}
    </>
  );
}

function SpokenBasmala({ style }: { style: ViewStyle }): ReactElement {
  return <View {...spokenAs(useVerseText(FIRST_VERSE))} style={style} />;
}

/**
 * What belongs to verses rather than lines: the order in which screen readers and keyboards go through the page, and
 * the dot under the marker of a verse that the reader has kept. Touches pass through to the lines.
 */
export function PageVerses({ rows, fit }: PageProps): ReactElement[] {
  const names = useNames();
  const actions = useVerseActions();
  return rows.map((row, index) => (
    <Fragment key={index}>
      {row.kind === 'header' && (
        <View
          accessible
          role="heading"
          aria-level={2}
          aria-label={names.surah(row.surah)}
          style={across(index, 1, fit)}
        />
      )}
      {row.kind === 'basmala' && <SpokenBasmala style={across(index, 1, fit)} />}
      {versesOn(row)
        .filter((verse) => !versesOn(rows[index - 1]).includes(verse))
        .map((verse, after) => (
          <Verse key={verse} from={index} {...{ verse, after, actions, rows, fit }} />
        ))}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT, pointerEvents: 'none' },
});
