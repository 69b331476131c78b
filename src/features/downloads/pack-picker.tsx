import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { PackEntry, PackKind } from '../../catalog/pack-entry';
import { packsIn, regionalForm } from '../../core/downloads/languages';
import { heldPacks, packsOfKind, wireBytes } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { FilterField } from '../../ui/filter-field';
import { Spinner } from '../../ui/progress';
import { ChoiceRow, Row } from '../../ui/row';
import { Divider, Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useServices } from '../common/services';
import { PackLabel } from './pack-label';
import { filterPacks, orderPacks } from './pack-order';
import { PackStatus } from './pack-status';
import { useCatalog } from './use-catalog';
import { useFormatBytes } from './use-format-bytes';
import { usePackState } from './use-pack';

interface Choosing {
  chosenIds: readonly (string | null)[];
  role?: 'radio' | 'checkbox';
  onPress(entry: PackEntry): void;
}

export function PackChoice({ entry, chosenIds, role, onPress }: Choosing & { entry: PackEntry }): ReactElement {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  const fact = usePackState(entry.kind, entry.id)?.installed
    ? t('downloads.status.ready')
    : formatBytes(wireBytes(entry));
  return (
    <View>
      <ChoiceRow
        role={role}
        chosen={chosenIds.includes(entry.id)}
        label={<PackLabel entry={entry} fact={fact} />}
        onPress={() => onPress(entry)}
      />
      <PackStatus entry={entry} />
      <Divider />
    </View>
  );
}

interface PackPickerProps extends Choosing {
  kind: PackKind;
  /** Stands over the list. */
  hint?: string;
  /** Said when there is no list to show, after the reason. */
  reassurance?: string;
  /** For use inside something that scrolls, such as a sheet. */
  inline?: boolean;
}

/** A heading, or a pack. */
type Item = string | PackEntry;

const keyOf = (item: Item): string => (typeof item === 'string' ? ` ${item}` : item.id);
const under = (heading: string, entries: PackEntry[]): Item[] => (entries.length > 0 ? [heading, ...entries] : []);

/** Every pack of a kind by language, with the reader's own languages first. */
export function PackPicker({ kind, hint, reassurance, inline, ...choosing }: PackPickerProps): ReactElement {
  const { t, language } = useTranslation();
  const { device, packs } = useServices();
  const { catalog, failure, retry } = useCatalog();
  const [query, setQuery] = useState('');
  // Fixed on opening, so that a row does not jump away from the finger that chose it.
  const [own] = useState(() => heldPacks(packs.getState(), kind));
  const { suggested, others } = useMemo(() => {
    const languages = [regionalForm(language, device.languages()), ...device.languages()];
    return orderPacks(packsOfKind(catalog, kind), own, languages);
  }, [catalog, kind, own, device, language]);

  if (suggested.length + others.length === 0) {
    if (!catalog && !failure) return <Spinner />;
    const message = [t(`downloads.failure.${failure ?? 'unavailable'}`), reassurance].join(' ').trim();
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState
          title={t('downloads.noList')}
          message={message}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScrollView>
    );
  }

  const filtered = query.trim() !== '';
  const items = filtered
    ? filterPacks([...suggested, ...others], query)
    : [...under(t('downloads.suggested'), suggested), ...under(t('downloads.otherLanguages'), others)];
  const lacksLanguage = catalog && packsIn(suggested, language).length === 0;
  const note = [lacksLanguage && t('downloads.noneInLanguage'), hint].filter(Boolean).join(' ');
  const header =
    note && !filtered ? (
      <Text color="inkSoft" style={styles.note}>
        {note}
      </Text>
    ) : undefined;
  const draw = (item: Item) =>
    typeof item === 'string' ? <Section title={item} /> : <PackChoice entry={item} {...choosing} />;

  return (
    <>
      <FilterField label={t('settings.filterLanguages')} value={query} onChangeText={setQuery} />
      {items.length === 0 && <Row label={t('settings.noLanguage')} />}
      {inline ? (
        <>
          {header}
          {items.map((item) => (
            <Fragment key={keyOf(item)}>{draw(item)}</Fragment>
          ))}
        </>
      ) : (
        // FlashList reuses rows out of order, which would scramble the Tab key's path through them.
        <FlatList
          key={String(filtered)}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => draw(item)}
          ListHeaderComponent={header}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  note: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
