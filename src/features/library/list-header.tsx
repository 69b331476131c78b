import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/records/entry';
import { useTranslation } from '../../i18n/translation';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { space } from '../../ui/tokens';

export interface Ordering {
  order: Order;
  onOrder(order: Order): void;
}

export function ListHeader({ count, order, onOrder }: Ordering & { count: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Announcement variant="caption" color="inkSoft">
        {count}
      </Announcement>
      <Button
        kind="quiet"
        icon={ArrowUpDown}
        label={t(order === 'date' ? 'library.byDate' : 'library.byQuran')}
        onPress={() => onOrder(order === 'date' ? 'quran' : 'date')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.lg,
  },
});
