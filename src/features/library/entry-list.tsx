import type { ComponentType, ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Entry } from '../../core/records/entry';
import { Divider } from '../../ui/section';

interface EntryListProps {
  entries: readonly Entry[];
  row: ComponentType<{ entry: Entry }>;
  header: ReactElement;
  footer?: ReactElement;
}

/** Not a FlashList: after a sort or an Undo, keyboards and screen readers would meet its reused rows out of order. */
export function EntryList({ entries, row: EntryRow, header, footer }: EntryListProps): ReactElement {
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <EntryRow entry={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
    />
  );
}
