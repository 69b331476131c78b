import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { SCRIPT_IDS, type ScriptId } from '../../quran/pronunciation/script-ids';
import { SCRIPTS } from '../../quran/pronunciation/scripts';
import { textOfRuns, transliterate } from '../../quran/pronunciation/transliterate';
import { FIRST_VERSE } from '../../quran/verse-key';
import { ChoiceRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { typeScale } from '../../ui/tokens';
import { useServices } from '../common/services';
import { SoundText } from './sound-text';
import { useScriptId, useSounds } from './use-transliteration';

function ScriptName({ id }: { id: ScriptId }): ReactElement {
  const { t } = useTranslation();
  if (id === 'latin' || id === 'scholarly') return <Text>{t(`pronunciation.${id}`)}</Text>;
  return (
    <SoundText script={SCRIPTS[id]} align="layout">
      {SCRIPTS[id].name}
    </SoundText>
  );
}

/** The basmala in a script. */
export function ScriptSample({ id }: { id: ScriptId }): ReactElement {
  const sounds = useSounds(FIRST_VERSE).value;
  return (
    <SoundText script={SCRIPTS[id]} align="layout" color="inkSoft" size={typeScale.label}>
      {sounds ? textOfRuns(transliterate(sounds.wordsOf(FIRST_VERSE), SCRIPTS[id])) : ' '}
    </SoundText>
  );
}

export function ScriptSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const current = useScriptId();
  function choose(translitScript: ScriptId): void {
    void settings.set({ translitScript });
    onClose();
  }
  return (
    <Sheet title={t('pronunciation.script')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('pronunciation.script')}>
        {SCRIPT_IDS.map((id) => (
          <ChoiceRow
            key={id}
            label={<ScriptName id={id} />}
            detail={<ScriptSample id={id} />}
            chosen={id === current}
            onPress={() => choose(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
