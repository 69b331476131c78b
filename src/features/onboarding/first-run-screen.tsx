import ArrowLeft from '@lucide/icons/icons/arrow-left';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { Button, IconButton } from '../../ui/button';
import { Medallion } from '../../ui/ornaments/medallion';
import { Text, Title } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { column, radius, space } from '../../ui/tokens';
import { useCramped } from '../../ui/use-cramped';
import { useNavigate } from '../common/routes';
import { Paper } from '../common/screen';
import { useServices } from '../common/services';
import { TranslationPicker } from '../downloads/translation-picker';
import { LanguageList } from '../settings/language-list';
import { LookSettings } from '../settings/look-settings';

const STEPS = [
  { title: 'firstRun.language', content: <LanguageList /> },
  { title: 'firstRun.translation', content: <TranslationPicker /> },
  {
    title: 'firstRun.look',
    content: (
      <ScrollView>
        <LookSettings />
      </ScrollView>
    ),
  },
] as const;

export function FirstRunScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { settings } = useServices();
  const navigation = useNavigate();
  const styles = useStyles();
  const cramped = useCramped();
  const [step, setStep] = useState(0);
  const last = step === STEPS.length - 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function next(): void {
    void settings.set({ onboarded: last, uiLanguage: settings.getState().uiLanguage ?? language });
    if (last) navigation.popTo('Tabs');
    else setStep(step + 1);
  }

  const back = { label: t('common.back'), onPress: () => setStep(step - 1) };
  return (
    <Paper>
      <KeyboardAvoidingView behavior="padding" style={[column, styles.fill]}>
        <View style={[styles.header, cramped && styles.banner]}>
          <View style={styles.fill}>
            <Text variant="caption" color="gilt">
              {t('firstRun.step', { step: step + 1, steps: STEPS.length })}
            </Text>
            <Title accessibilityLiveRegion="polite" color="onPanel">
              {t(STEPS[step].title)}
            </Title>
          </View>
          {!cramped && <Medallion size={72} color="gilt" />}
        </View>
        <View key={step} style={styles.fill}>
          {STEPS[step].content}
        </View>
        <View style={styles.footer}>
          {step > 0 &&
            (cramped ? <IconButton icon={ArrowLeft} directional {...back} /> : <Button kind="quiet" {...back} />)}
          <Button label={t(last ? 'firstRun.finish' : 'firstRun.next')} onPress={next} style={styles.next} />
        </View>
      </KeyboardAvoidingView>
    </Paper>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.lg,
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  banner: { margin: 0, paddingVertical: space.sm, borderRadius: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  next: { flexGrow: 1, flexBasis: 160 },
}));
