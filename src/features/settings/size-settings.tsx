import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ARABIC_SIZE, TRANSLATION_SIZE } from '../../core/settings/settings';
import { useTranslation } from '../../i18n/translation';
import { FIRST_VERSE } from '../../quran/verse-key';
import { SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Stepper } from '../../ui/stepper';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useServices, useSettings } from '../common/services';
import { VerseTranslations } from '../downloads/verse-translations';
import { VerseArabic } from '../verse/verse-arabic';

export function SizeSettings(): ReactElement {
  const { t } = useTranslation();
  const { set } = useServices().settings;
  const now = useSettings((settings) => settings);
  return (
    <Section title={t('settings.text')}>
      <Stepper
        {...ARABIC_SIZE}
        step={2}
        label={t('settings.arabicSize')}
        value={now.arabicSize}
        onChange={(arabicSize) => void set({ arabicSize })}
      />
      <Stepper
        {...TRANSLATION_SIZE}
        label={t('settings.translationSize')}
        value={now.transSize}
        onChange={(transSize) => void set({ transSize })}
      />
      <View style={useStyles().sample}>
        <VerseArabic verseKey={FIRST_VERSE} size={now.arabicSize} />
        <VerseTranslations verseKey={FIRST_VERSE} />
      </View>
      <SwitchRow
        label={t('settings.largeText')}
        detail={t('settings.largeTextDetail')}
        value={now.largeText}
        onChange={(largeText) => void set({ largeText })}
      />
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sample: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
