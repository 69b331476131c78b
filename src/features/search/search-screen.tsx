import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { memo, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Results, Scope } from '../../core/search/results';
import { useTranslation } from '../../i18n/translation';
import { sum } from '../../quran/numbers';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { Chips } from '../../ui/choices';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/tokens';
import { NotLoaded } from '../common/not-loaded';
import { Screen } from '../common/screen';
import { groupsOf } from './items';
import { ResultList } from './result-list';
import { useSearch } from './use-search';

const SCOPES = ['all', 'arabic', 'translation', 'surahs'] as const;

const Count = memo(function Count({ results }: { results: Results | null }) {
  const { t } = useTranslation();
  const count = results && sum(groupsOf(results, []).map((group) => group.count));
  const text = count === null ? '' : t('search.results', { count });
  return (
    <Announcement variant="caption" color="inkSoft" style={styles.count}>
      {results?.pending ? t('search.searching') : text}
    </Announcement>
  );
});

const Scopes = memo(function Scopes({ scope, choose }: { scope: Scope; choose(scope: Scope): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.scopes}>
      <Chips
        label={t('search.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
        value={scope}
        onChange={choose}
      />
    </View>
  );
});

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const { query, scope, results, coming, reload, type, choose, enter, again } = useSearch();

  function clear(): void {
    type('');
    field.current?.focus();
  }

  return (
    <Screen title={t('tabs.search')} actions={<Count results={results} />}>
      <View style={styles.field}>
        <TextField
          ref={field}
          role="searchbox"
          label={t('search.label')}
          icon={Search}
          value={query}
          onChangeText={type}
          onSubmitEditing={enter}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!query}
          trailing={
            !!query && <IconButton icon={X} size={20} color="inkSoft" label={t('search.clear')} onPress={clear} />
          }
        />
      </View>
      <Scopes scope={scope} choose={choose} />
      {reload ? (
        <NotLoaded retry={reload} />
      ) : (
        <ResultList results={results} coming={coming} onPick={type} onRetry={again} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingHorizontal: space.md },
  scopes: { paddingVertical: space.xs },
  field: { paddingHorizontal: space.lg },
});
