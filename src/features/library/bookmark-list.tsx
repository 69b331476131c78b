import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import type { Bookmark, Bookmarks } from '../../core/bookmark/bookmark';
import { useTranslation } from '../../i18n/translation';
import { Divider } from '../../ui/section';
import { useOpenVerse } from '../common/routes';
import { useServices } from '../common/services';
import { EmptyList } from './empty-list';
import { RecordRow } from './record-row';
import { VersePreview } from './verse-preview';

function PlaceRow({ name, place }: { name: keyof Bookmarks; place: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const { bookmark } = useServices();
  const openVerse = useOpenVerse();
  return (
    <RecordRow
      verseKey={place.verseKey}
      time={place.updatedAt}
      kind={t(name === 'reading' ? 'home.continue' : 'home.marked')}
      onOpen={() => openVerse(place.verseKey, place.view)}
      remove={() => bookmark.remove(name)}
    >
      <VersePreview verseKey={place.verseKey} />
    </RecordRow>
  );
}

export function BookmarkList(): ReactElement {
  const { t } = useTranslation();
  const { reading, marked } = useStore(useServices().bookmark);
  if (!reading && !marked) return <EmptyList title={t('library.noBookmark')} message={t('library.howToBookmark')} />;
  return (
    <ScrollView>
      {reading && <PlaceRow name="reading" place={reading} />}
      {reading && marked && <Divider />}
      {marked && <PlaceRow name="marked" place={marked} />}
    </ScrollView>
  );
}
