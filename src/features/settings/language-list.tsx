import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { fold } from '../../core/search/text/fold';
import { LANGUAGES } from '../../i18n/languages';
import { useTranslation } from '../../i18n/translation';
import { FilterField } from '../../ui/filter-field';
import { ChoiceRow, Row } from '../../ui/row';
import { EnglishCaption, ScriptText } from '../../ui/text';
import { typeScale } from '../../ui/tokens';
import { useServices } from '../common/services';

/** The interface's languages. Choosing one changes the interface at once. */
export function LanguageList(): ReactElement {
  const { t, language } = useTranslation();
  const { settings } = useServices();
  const [filter, setFilter] = useState('');
  // The order is fixed on opening, so that a row does not jump away from the finger that chose it.
  const [ordered] = useState(() => [...new Set([...LANGUAGES.filter(({ code }) => code === language), ...LANGUAGES])]);
  const shown = ordered.filter(({ name, englishName }) => fold(`${name} ${englishName}`).includes(fold(filter)));
  return (
    <>
      <FilterField label={t('settings.filterLanguages')} value={filter} onChangeText={setFilter} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {shown.length === 0 && <Row label={t('settings.noLanguage')} />}
        <View role="radiogroup" aria-label={t('settings.language')}>
          {shown.map(({ code, name, englishName, direction }) => (
            <ChoiceRow
              key={code}
              chosen={code === language}
              onPress={() => void settings.set({ uiLanguage: code })}
              label={
                <ScriptText language={code} direction={direction} align="layout" size={typeScale.heading}>
                  {name}
                </ScriptText>
              }
              detail={name !== englishName && <EnglishCaption>{englishName}</EnglishCaption>}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
