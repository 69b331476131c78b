import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Button } from '../../ui/button';
import { Divider, Section } from '../../ui/section';
import { joinFacts } from '../common/names';
import { authorOf, titleOf } from '../downloads/pack-names';
import type { Group, Item } from './items';
import { ArabicRow, PlaceRow, TranslationRow } from './result-rows';

function Heading({ group: { title, count } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const name =
    typeof title === 'string' ? t(`search.groups.${title}`) : joinFacts(t, titleOf(title).name, authorOf(title));
  return <Section title={t('search.groupAndCount', { name, number: count })} />;
}

function More({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Button kind="quiet" label={t('search.showMore')} onPress={onPress} />;
}

export function ItemRow({ item, onMore }: { item: Item; onMore(group: Group): void }): ReactElement {
  switch (item.kind) {
    case 'heading':
      return <Heading group={item.group} />;
    case 'more':
      return <More onPress={() => onMore(item.group)} />;
    case 'place':
      return <PlaceRow place={item.place} />;
    case 'translation':
      return <TranslationRow hit={item.hit} pack={item.pack} />;
    default:
      return <ArabicRow hit={item.hit} bySound={item.kind === 'sound'} />;
  }
}

export const Between = ({
  leadingItem,
  trailingItem,
}: {
  leadingItem: Item;
  trailingItem?: Item;
}): ReactElement | null =>
  !trailingItem || leadingItem.kind === 'heading' || trailingItem.kind === 'heading' ? null : <Divider />;
