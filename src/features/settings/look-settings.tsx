import Check from '@lucide/icons/icons/check';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { Chips } from '../../ui/choices';
import { Icon } from '../../ui/icon';
import { band } from '../../ui/ornaments/compositions';
import { Medallion } from '../../ui/ornaments/medallion';
import { Ornamented } from '../../ui/ornaments/ornamented';
import { PALETTE_NAMES, paletteColors, type PaletteName } from '../../ui/palettes';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { makeStyles, ThemeContext, useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices, useSettings } from '../common/services';

const THEMES = ['system', 'light', 'dark'] as const;

function Swatch({ chosen }: { chosen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => void settings.set({ palette })}
      style={[styles.swatch, chosen && styles.chosen]}
    >
      <View style={styles.panel}>
        <Medallion size={56} color="gilt" />
      </View>
      <View style={styles.name}>
        <Text variant="heading" color="primary">
          {t(`palettes.${palette}`)}
        </Text>
        <Ornamented composition={band} width={146} height={20} />
      </View>
      {chosen && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

/** Each style is drawn in its own theme, as a live preview. */
function PaletteChoice({ palette }: { palette: PaletteName }): ReactElement {
  const current = useTheme();
  const theme = useMemo(
    () => ({ ...current, palette, colors: paletteColors(palette, current.dark) }),
    [current, palette],
  );
  return (
    <ThemeContext value={theme}>
      <Swatch chosen={palette === current.palette} />
    </ThemeContext>
  );
}

export function LookSettings(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const chosen = useSettings(({ theme }) => theme);
  const themes = THEMES.map((value) => ({ value, label: t(`settings.${value}`) }));
  return (
    <>
      <Section title={t('settings.theme')}>
        <Chips
          label={t('settings.theme')}
          options={themes}
          value={chosen}
          onChange={(theme) => void settings.set({ theme })}
        />
      </Section>
      <Section title={t('settings.style')}>
        <View role="radiogroup" aria-label={t('settings.style')} style={useStyles().swatches}>
          {PALETTE_NAMES.map((palette) => (
            <PaletteChoice key={palette} palette={palette} />
          ))}
        </View>
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  swatches: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  swatch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingEnd: space.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.highlight },
  panel: { alignSelf: 'stretch', justifyContent: 'center', padding: space.sm, backgroundColor: colors.panel },
  name: { flex: 1, gap: space.xs, paddingVertical: space.sm },
}));
