import BookmarkIcon from '@lucide/icons/icons/bookmark';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { memo, useCallback, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { wordsShown } from '../../../core/reading/hiding';
import { useTranslation } from '../../../i18n/translation';
import type { Token } from '../../../quran/mushaf/part';
import type { VerseKey } from '../../../quran/verse-key';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { useNames } from '../../common/names';
import { NotLoaded } from '../../common/not-loaded';
import { useServices, useSettings } from '../../common/services';
import { VerseTranslations } from '../../downloads/verse-translations';
import { VerseMarks } from '../../library/verse-marks';
import { Transliteration } from '../../pronunciation/transliteration';
import { useDrawable } from '../../verse/use-mushaf';
import { TOUCH_ONLY } from '../lines/touched-lines';
import { useReader } from '../reader-context';
import type { RowPlace } from './use-near';
import { VerseLines } from './verse-lines';
import { WordByWord } from './word-by-word';

function Pronunciation({ verse }: { verse: VerseKey }): ReactElement {
  const { recited, hiding } = useReader();
  const litWord = useStore(recited, (now) => (now.verse === verse ? now.word : undefined));
  return (
    <Transliteration
      verseKey={verse}
      litWord={litWord}
      wordsShown={useStore(hiding, (state) => wordsShown(state, verse))}
    />
  );
}

export const VerseRow = memo(function VerseRow(props: RowPlace) {
  const { verse, width } = props;
  const { t } = useTranslation();
  const names = useNames();
  const styles = useStyles();
  const { openSheet } = useReader();
  const { mushaf, paint, retry } = useDrawable(verse);
  const size = useSettings(({ arabicSize }) => arabicSize);
  const wordByWord = useSettings((settings) => settings.wordByWord);
  const Arabic = wordByWord ? WordByWord : VerseLines;
  const onTap = useCallback(
    (token?: Token) => token?.word && openSheet({ kind: 'word', verse, word: token.word }),
    [openSheet, verse],
  );
  const bookmarked = useStore(useServices().bookmark, ({ marked }) => marked?.verseKey === verse);
  const openActions = (): void => openSheet({ kind: 'actions', verse });
  return (
    <Pressable {...TOUCH_ONLY} testID={`verse-${verse}`} onLongPress={openActions} style={[styles.row, { width }]}>
      <View style={styles.head}>
        <Text variant="label" color="accent">
          {names.number(verse)}
        </Text>
        {bookmarked && <Icon icon={BookmarkIcon} color="primary" size={16} filled />}
        <VerseMarks verseKey={verse} />
        <View style={styles.fill} />
        <IconButton icon={Ellipsis} color="inkSoft" label={t('reader.actions', { verse })} onPress={openActions} />
      </View>
      {mushaf ? <Arabic {...props} {...{ mushaf, paint, size, onTap }} /> : <NotLoaded retry={retry} />}
      {!wordByWord && <Pronunciation verse={verse} />}
      <VerseTranslations verseKey={verse} onLongPress={openActions} />
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignSelf: 'center',
    gap: space.sm,
    paddingBottom: space.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    outlineWidth: 0,
    cursor: 'auto',
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm, marginEnd: -space.sm },
  fill: { flex: 1 },
}));
