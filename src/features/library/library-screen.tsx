import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Order } from '../../core/records/entry';
import { useTranslation } from '../../i18n/translation';
import { Segments } from '../../ui/choices';
import type { TabRoutes } from '../common/routes';
import { Screen } from '../common/screen';
import { BookmarkList } from './bookmark-list';
import { FavouriteList } from './favourite-list';
import { NoteList } from './note-list';
import { WithUndo } from './undo';

const SEGMENTS = ['favourites', 'notes', 'bookmark'] as const;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Library'>>();
  const segment = useRoute<RouteProp<TabRoutes, 'Library'>>().params?.segment ?? 'favourites';
  const [order, setOrder] = useState<Order>('date');
  const options = SEGMENTS.map((value) => ({ value, label: t(`library.${value}`) }));
  return (
    <Screen title={t('tabs.library')}>
      <Segments
        label={t('tabs.library')}
        options={options}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      <WithUndo>
        {segment === 'favourites' && <FavouriteList order={order} onOrder={setOrder} />}
        {segment === 'notes' && <NoteList order={order} onOrder={setOrder} />}
        {segment === 'bookmark' && <BookmarkList />}
      </WithUndo>
    </Screen>
  );
}
