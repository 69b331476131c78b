import EyeOff from '@lucide/icons/icons/eye-off';
import X from '@lucide/icons/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../i18n/translation';
import { Button, IconButton } from '../../ui/button';
import { makeStyles } from '../../ui/theme';
import { column, space } from '../../ui/tokens';
import { useReader } from './reader-context';

/** The controls of hide and reveal, shown while words are hidden. */
export function HidingBar(): ReactElement | null {
  const { t } = useTranslation();
  const { hiding, place } = useReader();
  const styles = useStyles();
  if (!useStore(hiding, ({ on }) => on)) return null;

  async function reveal(unit: 'word' | 'verse'): Promise<void> {
    const verse = await hiding.revealNext(unit, place.getState().verse);
    if (verse && verse !== place.getState().verse) place.goTo(verse);
  }

  return (
    <View style={styles.bar}>
      <View style={[column, styles.controls]}>
        <IconButton icon={EyeOff} label={t('study.hideAgain')} onPress={hiding.hideAll} />
        <Button
          kind="secondary"
          label={t('study.showWord')}
          onPress={() => void reveal('word')}
          style={styles.button}
        />
        <Button
          kind="secondary"
          label={t('study.showVerse')}
          onPress={() => void reveal('verse')}
          style={styles.button}
        />
        <IconButton icon={X} label={t('study.stopHiding')} onPress={hiding.stop} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line, backgroundColor: colors.surface },
  controls: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.sm },
  button: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
}));
