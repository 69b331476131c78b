import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../i18n/translation';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useNames } from '../common/names';
import { useServices } from '../common/services';
import { Slider } from './slider';

const STEP_MS = 100;
/** The time is spoken in whole seconds, so a shorter stride could sound like none. */
const SHORTEST_STRIDE_MS = 1000;

function clockTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SeekBar(): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const { number } = useNames();
  const { positionMs, durationMs } = useStore(player.position);
  const [draggedMs, setDraggedMs] = useState<number>();
  const shownMs = draggedMs ?? positionMs;
  const times = [shownMs, durationMs].map((ms) => number(clockTime(ms)));

  function seek(ms: number): void {
    player.seek(ms);
    setDraggedMs(undefined);
  }

  return (
    <View style={styles.bar}>
      <Slider
        label={t('player.position')}
        valueText={times[0]}
        value={shownMs}
        min={0}
        max={durationMs}
        step={STEP_MS}
        stride={Math.max(SHORTEST_STRIDE_MS, Math.round(durationMs / 10))}
        onSlide={setDraggedMs}
        onRelease={seek}
      />
      <View style={styles.times}>
        {times.map((time, index) => (
          <Text key={index} variant="caption" color="inkSoft">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.sm, pointerEvents: 'none' },
});
