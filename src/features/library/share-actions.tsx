import Share from '@lucide/icons/icons/share-2';
import TextQuote from '@lucide/icons/icons/text-quote';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { rangeLabel } from '../../core/records/share-text';
import { useTranslation } from '../../i18n/translation';
import { surahById } from '../../quran/surahs';
import { surahOf, verseKey, verseOf, type VerseKey } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Stepper } from '../../ui/stepper';
import { space } from '../../ui/tokens';
import { useServices } from '../common/services';
import { useSharedText } from './use-shared-text';

export function ShareActions({ first, onClose }: { first: VerseKey; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { share, device } = useServices();
  const sharedText = useSharedText();
  const [last, setLast] = useState<VerseKey>();
  const [min, max] = [verseOf(first) + 1, surahById(surahOf(first)).verseCount];
  const endAt = (verse: number): void => setLast(verseKey(surahOf(first), verse));

  async function shareUpTo(end: VerseKey): Promise<void> {
    try {
      const text = await sharedText(first, end);
      if (!(await share.offer(text))) {
        await device.copy(text);
        device.toast(t('reader.copied'));
      }
    } catch {
      device.toast(t('library.notShared'), 'error');
    }
    // Only now: iOS dismisses its share options along with the sheet that they opened over.
    onClose();
  }

  return (
    <>
      <Row icon={Share} label={t('library.share')} onPress={() => void shareUpTo(first)} />
      {min <= max && (
        <Row
          icon={TextQuote}
          label={t('library.shareRange')}
          onPress={() => (last ? setLast(undefined) : endAt(min))}
        />
      )}
      {last && (
        <>
          <Stepper label={t('library.lastVerse')} value={verseOf(last)} min={min} max={max} onChange={endAt} />
          <Button
            label={t('library.shareVerses', { verses: rangeLabel(first, last) })}
            onPress={() => void shareUpTo(last)}
            style={styles.share}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ share: { marginHorizontal: space.lg, marginVertical: space.sm } });
