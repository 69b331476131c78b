import Bookmark from '@lucide/icons/icons/bookmark';
import BookOpenText from '@lucide/icons/icons/book-open-text';
import Copy from '@lucide/icons/icons/copy';
import EyeOff from '@lucide/icons/icons/eye-off';
import Play from '@lucide/icons/icons/play';
import WholeWord from '@lucide/icons/icons/whole-word';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import type { IconShape } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { useNames } from '../common/names';
import { useSettings } from '../common/services';
import { LibraryActions } from '../library/library-actions';
import { useReader } from './reader-context';
import { useVerseActions, type VerseAction } from './use-verse-actions';

export function VerseSheet({
  verse,
  word,
  onClose,
}: {
  verse: VerseKey;
  word?: number;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { hiding, place, openSheet } = useReader();
  const actions = useVerseActions();
  const translation = useSettings(({ translationIds }) => translationIds[0]);

  function row(icon: IconShape, { label, run }: VerseAction): ReactElement {
    const onPress = (): void => {
      onClose();
      run(verse);
    };
    return <Row icon={icon} label={label} onPress={onPress} />;
  }

  function hideFromHere(): void {
    place.goTo(verse);
    hiding.hideAll();
  }

  return (
    <Sheet title={useNames().reference(verse)} onClose={onClose}>
      {row(Play, actions.play)}
      {row(Bookmark, actions.bookmark)}
      <LibraryActions
        verseKey={verse}
        packId={place.getState().view === 'verse' ? translation : undefined}
        onClose={onClose}
      />
      {row(Copy, actions.copy)}
      <Section title={t('study.title')}>
        <Row icon={BookOpenText} label={t('study.tafsir')} onPress={() => openSheet({ kind: 'tafsir', verse })} />
        <Row icon={WholeWord} label={t('study.words')} onPress={() => openSheet({ kind: 'word', verse, word })} />
        {row(EyeOff, { label: t('study.hide'), run: hideFromHere })}
      </Section>
    </Sheet>
  );
}
