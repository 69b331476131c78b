import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Row, SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { useServices, useSettings } from '../common/services';
import { KeySheet } from './key-sheet';
import { ScriptSample, ScriptSheet } from './script-sheet';
import { TajweedLegend } from './tajweed-legend';
import { useScriptId, useShowsTransliteration } from './use-transliteration';

export function PronunciationSettings(): ReactElement {
  const { t } = useTranslation();
  const { set } = useServices().settings;
  const transliterated = useShowsTransliteration();
  const script = useScriptId();
  const coloured = useSettings((settings) => settings.tajweed);
  const [sheet, setSheet] = useState<'script' | 'key'>();
  const close = (): void => setSheet(undefined);
  return (
    <Section title={t('pronunciation.title')}>
      <SwitchRow
        label={t('pronunciation.transliteration')}
        detail={t('pronunciation.transliterationDetail')}
        value={transliterated}
        onChange={(showTranslit) => void set({ showTranslit })}
      />
      <Row
        label={t('pronunciation.script')}
        detail={<ScriptSample id={script} />}
        chevron
        onPress={() => setSheet('script')}
      />
      <Row label={t('pronunciation.key')} chevron onPress={() => setSheet('key')} />
      <SwitchRow
        label={t('pronunciation.colours')}
        detail={t('pronunciation.coloursDetail')}
        value={coloured}
        onChange={(tajweed) => void set({ tajweed })}
      />
      {coloured && <TajweedLegend />}
      {sheet === 'script' && <ScriptSheet onClose={close} />}
      {sheet === 'key' && <KeySheet onClose={close} />}
    </Section>
  );
}
