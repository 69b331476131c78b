import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commentaryOn } from '../../catalog/tafsir-pack';
import { rangeLabel } from '../../core/records/share-text';
import { useTranslation } from '../../i18n/translation';
import { nextVerse, previousVerse, type VerseKey } from '../../quran/verse-key';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { joinFacts, useNames } from '../common/names';
import { NotLoaded } from '../common/not-loaded';
import { PackStatus } from '../downloads/pack-status';
import { PackText } from '../downloads/pack-text';
import { VerseArabic } from '../verse/verse-arabic';
import { StudyPackSheet, useStudyPack } from './study-packs';

function Commentary({ verse }: { verse: VerseKey }): ReactElement | undefined {
  const { t } = useTranslation();
  const names = useNames();
  const { asked, entry, pack, retry } = useStudyPack('tafsir');
  if (!entry) return asked && <PackStatus entry={asked} />;
  if (!pack) return <NotLoaded retry={retry} />;
  const commentary = commentaryOn(pack, verse);
  return (
    <View testID="commentary" style={styles.prose}>
      {!commentary && <Text color="inkSoft">{t('study.noCommentary')}</Text>}
      {commentary && commentary.first !== commentary.last && (
        <Text variant="label">{names.number(rangeLabel(commentary.first, commentary.last))}</Text>
      )}
      {commentary?.paragraphs.map((paragraph, index) => (
        <PackText key={index} entry={entry} direction={pack.direction} selectable>
          {paragraph}
        </PackText>
      ))}
      <Text variant="caption" color="inkSoft">
        {joinFacts(t, ...new Set([entry.label, entry.credit?.author, entry.credit?.publisher]))}
      </Text>
    </View>
  );
}

interface TafsirSheetProps {
  verse: VerseKey;
  onMove(verse: VerseKey): void;
  onClose(): void;
}

export function TafsirSheet({ verse, onMove, onClose }: TafsirSheetProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { asked } = useStudyPack('tafsir');
  const [choosing, setChoosing] = useState(false);
  const back = (): void => setChoosing(false);
  if (choosing || !asked) return <StudyPackSheet kind="tafsir" onChosen={back} onClose={asked ? back : onClose} />;

  const [previous, next] = [previousVerse(verse), nextVerse(verse)];
  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon={ChevronLeft}
        directional
        label={t('study.previousVerse')}
        disabled={!previous}
        onPress={() => previous && onMove(previous)}
      />
      <Button kind="quiet" label={t('study.chooseTafsir')} onPress={() => setChoosing(true)} style={styles.choose} />
      <IconButton
        icon={ChevronRight}
        directional
        label={t('study.nextVerse')}
        disabled={!next}
        onPress={() => next && onMove(next)}
      />
    </View>
  );
  return (
    <Sheet title={names.reference(verse)} tall onClose={onClose} footer={footer}>
      <View style={styles.prose}>
        <VerseArabic verseKey={verse} />
      </View>
      <Section title={t('study.commentary')}>
        <Commentary verse={verse} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prose: { gap: space.md, paddingHorizontal: space.lg },
  footer: { flexDirection: 'row', alignItems: 'center' },
  choose: { flex: 1 },
});
