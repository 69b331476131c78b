import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Results } from '../../core/search/results';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { ListCell } from '../../ui/list-cell';
import { NotLoaded } from '../common/not-loaded';
import { DownloadPrompt } from './download-prompt';
import { FirstScreens, useItems } from './first-screen';
import { Between, ItemRow } from './item-row';
import { askedOf, NO_PAGES, type Group, type Item, type Pages } from './items';
import { Suggestions } from './suggestions';
import { useRest } from './use-rest';
import type { ResultStore } from './use-results';

// On the web any scroll counts as a drag, so going to the top of new results would take the focus from the field.
const DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

function Footer({ results, empty, onRetry }: { results: Results; empty: boolean; onRetry?(): void }): ReactElement {
  const { t } = useTranslation();
  const { pending, failed, scope, isReference } = results;
  return (
    <>
      {(pending || failed) && <NotLoaded retry={pending ? undefined : onRetry} />}
      {!pending && !failed && empty && (
        <EmptyState title={t('search.nothing')} message={t(isReference ? 'search.noSuchPlace' : 'search.tryOther')} />
      )}
      {!pending && !isReference && (scope === 'all' || scope === 'translation') && <DownloadPrompt />}
    </>
  );
}

interface ResultListProps {
  results: Results | null;
  coming?: ResultStore;
  /** Takes one of the suggestions, which stand in for a blank query's results. */
  onPick(query: string): void;
  onRetry?(): void;
}

export const ResultList = memo(function ResultList({ results, coming, onPick, onRetry }: ResultListProps) {
  const list = useRef<FlashListRef<Item>>(null);
  const asked = askedOf(results);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const [opened, setOpened] = useState<Record<string, Pages>>({});
  const showMore = useCallback((of: Results | null, { id }: Group): void => {
    const key = askedOf(of);
    setOpened(({ [key]: pages = NO_PAGES }) => ({ [key]: { ...pages, [id]: (pages[id] ?? 0) + 1 } }));
  }, []);
  const { groups, items, first } = useItems(results, opened[asked] ?? NO_PAGES);
  const rest = useRest(items, first, asked);

  const header = (
    <>
      {!results && <Suggestions onPick={onPick} />}
      <FirstScreens results={results} coming={coming} opened={opened} onMore={showMore} />
    </>
  );
  const isWhole = results && first + rest.length === items.length;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={rest}
      ListHeaderComponent={header}
      renderItem={({ item }) => <ItemRow item={item} onMore={(group) => showMore(results, group)} />}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={Between}
      ListFooterComponent={isWhole ? <Footer results={results} empty={items.length === 0} onRetry={onRetry} /> : null}
      onEndReached={() => groups.length === 1 && rest[rest.length - 1]?.kind === 'more' && showMore(results, groups[0])}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});
