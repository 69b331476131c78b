import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { findPack, statusAfter } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { column } from '../../ui/tokens';
import { joinFacts } from '../common/names';
import { useNavigate } from '../common/routes';
import { useServices, useSettings } from '../common/services';
import { DownloadStatus } from './download-status';
import { titleOf } from './pack-names';
import { PackStatus } from './pack-status';
import { useCatalog } from './use-catalog';
import { usePack, usePackState } from './use-pack';

const USUAL_HEIGHT = 120;

function Notice({ name, children }: { name?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigate();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  return (
    // In large text, two notices would otherwise leave no room for the verses.
    <ScrollView
      style={[styles.notice, { maxHeight: Math.max(height / 4, USUAL_HEIGHT) }]}
      contentContainerStyle={column}
    >
      <Row
        label={<Text variant="label">{joinFacts(t, t('downloads.translation'), name)}</Text>}
        chevron
        onPress={() => navigate('Translations')}
      />
      {children}
    </ScrollView>
  );
}

/** For a translation that cannot even be asked for: the one with this id, or else the suggested one. */
function CatalogNotice({ id }: { id?: string }): ReactElement | null {
  const { catalog, failure: fetchFailure, retry } = useCatalog();
  const isListed = catalog && (!id || findPack(catalog, { kind: 'translation', id }));
  const failure = fetchFailure ?? (catalog && 'unavailable');
  if (isListed || !failure) return null;
  return (
    <Notice>
      <DownloadStatus status={statusAfter(failure)} failure={failure} progress={0} onResume={retry} />
    </Notice>
  );
}

function PackNotice({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = usePackState('translation', id);
  const { retry } = usePack('translation', id);
  if (!state) return <CatalogNotice id={id} />;
  if (state.installed && !retry) return null;
  return (
    <Notice name={titleOf(state.entry).name}>
      {retry ? (
        <Row
          label={t('errors.notLoaded')}
          trailing={<Button kind="quiet" label={t('common.retry')} onPress={retry} />}
        />
      ) : (
        <PackStatus entry={state.entry} />
      )}
    </Notice>
  );
}

/** Stands once above a list of verses. It sends for the reader's translations, and says why any is not on show yet. */
export function TranslationNotice(): ReactNode {
  const { translationChoice } = useServices();
  const ids = useSettings((settings) => settings.translationIds);
  const awaitsSuggestion = useSettings(translationChoice.awaitsSuggestion);
  useEffect(() => void translationChoice.ensure(), [translationChoice, awaitsSuggestion]);
  return awaitsSuggestion ? <CatalogNotice /> : ids.map((id) => <PackNotice key={id} id={id} />);
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));
