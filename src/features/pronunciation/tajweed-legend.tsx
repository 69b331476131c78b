import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { EM } from '../../quran/mushaf/metrics';
import { partOfVerse } from '../../quran/mushaf/part';
import { reflow } from '../../quran/mushaf/typeset';
import { TAJWEED_GROUPS, type TajweedGroup } from '../../quran/pronunciation/tajweed-groups';
import { verseKey, type VerseKey } from '../../quran/verse-key';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { LineInk, QURAN_LEADING } from '../verse/quran-line';
import { useMushaf, usePlainPaint } from '../verse/use-mushaf';
import { tajweedColors } from './tajweed-colors';
import { useTajweed } from './use-tajweed';

/** Words that have one colour only, all in the first part. */
const EXAMPLES: Record<TajweedGroup, readonly [surah: number, verse: number, word: number]> = {
  silent: [2, 6, 3],
  hum: [2, 6, 1],
  echo: [2, 4, 9],
  hold2: [2, 4, 12],
  hold4: [2, 6, 4],
  hold6: [2, 1, 1],
};

const SIZE = 26;
const BOX = { width: 3 * SIZE, height: SIZE * QURAN_LEADING };

function Example({ group }: { group: TajweedGroup }): ReactElement {
  const [surah, verse, number] = EXAMPLES[group];
  const key = verseKey(surah, verse) as VerseKey;
  const mushaf = useMushaf(key).value;
  const { paint } = useTajweed(partOfVerse(key), usePlainPaint());
  const tokens = mushaf?.verse(key).filter(({ word }) => word === number) ?? [];
  const [line] = reflow(tokens, (BOX.width / SIZE) * EM, 'centre');
  return (
    <View style={BOX}>
      {mushaf && <LineInk line={line} size={SIZE} height={BOX.height} draw={mushaf.draw} paint={paint} />}
    </View>
  );
}

/** What each colour asks of the reciter, beside a word that has it. */
export function TajweedLegend(): ReactElement[] {
  const { t } = useTranslation();
  const colors = tajweedColors(useTheme().dark);
  return TAJWEED_GROUPS.map((group) => (
    <Row
      key={group}
      label={
        <Text style={{ color: colors[group] }}>
          {t(`pronunciation.rules.${group === 'silent' ? 'silentOrMerged' : group}`)}
        </Text>
      }
      trailing={<Example group={group} />}
    />
  ));
}
