import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../ui/button';
import { Chips } from '../../ui/choices';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/tokens';
import { NotLoaded } from '../common/not-loaded';
import { Screen } from '../common/screen';
import { ResultList } from './result-list';
import { Suggestions } from './suggestions';
import { useSearch } from './use-search';

const SCOPES = ['all', 'arabic', 'translation', 'surahs'] as const;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const { query, scope, results, reload, type, choose, enter, again } = useSearch();

  function clear(): void {
    type('');
    field.current?.focus();
  }

  return (
    <Screen title={t('tabs.search')}>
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
      <Chips
        label={t('search.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
        value={scope}
        onChange={choose}
      />
      {reload && <NotLoaded retry={reload} />}
      {!reload && (results ? <ResultList results={results} onRetry={again} /> : <Suggestions onPick={type} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.lg } });
