import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AudioSource } from '../../catalog/audio-source';
import { space } from '../../ui/tokens';
import { SourceStatus } from './source-status';

/** A source's row in a list, with a button beside it and its download's progress under it. */
export function SourceEntry({
  source,
  action,
  children,
}: {
  source: AudioSource;
  action: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <View style={styles.entry}>
        <View style={styles.row}>{children}</View>
        {action}
      </View>
      <SourceStatus source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  row: { flex: 1 },
});
