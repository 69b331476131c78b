import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, memo, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Results } from '../../core/search/results';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCell } from '../../ui/list-cell';
import { Divider, Section } from '../../ui/section';
import { joinFacts } from '../common/names';
import { NotLoaded } from '../common/not-loaded';
import { useSettings } from '../common/services';
import { authorOf, titleOf } from '../downloads/pack-names';
import { DownloadPrompt } from './download-prompt';
import { groupsOf, itemsOf, type Group, type Item } from './items';
import { ArabicRow, PlaceRow, TranslationRow } from './result-rows';
import { useFirstScreen } from './use-first-screen';

const NO_PAGES = {};
// On the web any scroll counts as a drag, so going to the top of new results would take the focus from the field.
const DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

function Heading({ group: { title, count } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const name =
    typeof title === 'string' ? t(`search.groups.${title}`) : joinFacts(t, titleOf(title).name, authorOf(title));
  return <Section title={t('search.groupAndCount', { name, number: count })} />;
}

const Between = ({ leadingItem, trailingItem }: { leadingItem: Item; trailingItem: Item }): ReactElement | null =>
  leadingItem.kind === 'heading' || trailingItem.kind === 'heading' ? null : <Divider />;

export const ResultList = memo(function ResultList({ results, onRetry }: { results: Results; onRetry?(): void }) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const shownIds = useSettings((settings) => settings.translationIds);
  const asked = `${results.scope} ${results.query}`;
  const [opened, setOpened] = useState<{ asked: string; pages: Record<string, number> }>();
  const pages: Record<string, number> = opened?.asked === asked ? opened.pages : NO_PAGES;
  const groups = useMemo(() => groupsOf(results, shownIds), [results, shownIds]);
  const items = useMemo(() => itemsOf(groups, pages), [groups, pages]);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const { first, rest } = useFirstScreen(items, asked);
  const showMore = ({ id }: Group): void => setOpened({ asked, pages: { ...pages, [id]: (pages[id] ?? 0) + 1 } });
  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return <Heading group={item.group} />;
      case 'more':
        return <Button kind="quiet" label={t('search.showMore')} onPress={() => showMore(item.group)} />;
      case 'place':
        return <PlaceRow place={item.place} />;
      case 'translation':
        return <TranslationRow hit={item.hit} pack={item.pack} />;
      default:
        return <ArabicRow hit={item.hit} bySound={item.kind === 'sound'} />;
    }
  }

  const { pending, failed, scope, isReference } = results;
  const header = (
    <>
      {first.map((item, at) => (
        <Fragment key={at}>
          {renderItem({ item })}
          {at + 1 < items.length && <Between leadingItem={item} trailingItem={items[at + 1]} />}
        </Fragment>
      ))}
    </>
  );
  const footer = (
    <>
      {(pending || failed) && <NotLoaded retry={pending ? undefined : onRetry} />}
      {!pending && !failed && groups.length === 0 && (
        <EmptyState title={t('search.nothing')} message={t(isReference ? 'search.noSuchPlace' : 'search.tryOther')} />
      )}
      {!pending && !isReference && (scope === 'all' || scope === 'translation') && <DownloadPrompt />}
    </>
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={rest}
      ListHeaderComponent={header}
      renderItem={renderItem}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={Between}
      ListFooterComponent={first.length + rest.length === items.length ? footer : null}
      onEndReached={() => groups.length === 1 && rest[rest.length - 1]?.kind === 'more' && showMore(groups[0])}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});
