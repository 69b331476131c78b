import { memo, useMemo, type ReactElement } from 'react';
import { sortEntries, type Entry } from '../../core/records/entry';
import { onePerVerse } from '../../core/records/favourites';
import { useTranslation } from '../../i18n/translation';
import { useOpenVerse } from '../common/routes';
import { useServices } from '../common/services';
import { EmptyList } from './empty-list';
import { EntryList } from './entry-list';
import { ListHeader, type Ordering } from './list-header';
import { RecordRow } from './record-row';
import { useLoaded, whole } from './use-loaded';
import { VersePreview } from './verse-preview';

const FavouriteRow = memo(function FavouriteRow({ entry: { verseKey, createdAt } }: { entry: Entry }) {
  const { favourites } = useServices().records;
  const openVerse = useOpenVerse();
  return (
    <RecordRow
      verseKey={verseKey}
      time={createdAt}
      onOpen={() => openVerse(verseKey, 'verse')}
      remove={() => favourites.remove(verseKey)}
    >
      <VersePreview verseKey={verseKey} />
    </RecordRow>
  );
});

export function FavouriteList({ order, onOrder }: Ordering): ReactElement {
  const { t } = useTranslation();
  const { favourites } = useServices().records;
  const { status, entries } = useLoaded(favourites, whole);
  const sorted = useMemo(() => sortEntries(onePerVerse(entries), order), [entries, order]);
  if (sorted.length === 0) {
    return (
      <EmptyList
        status={status}
        retry={favourites.load}
        title={t('library.noFavourites')}
        message={t('library.howToFavourite')}
      />
    );
  }
  const header = <ListHeader count={t('library.favouriteCount', { count: sorted.length })} {...{ order, onOrder }} />;
  return <EntryList entries={sorted} row={FavouriteRow} header={header} />;
}
