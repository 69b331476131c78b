import Search from '@lucide/icons/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from './text-field';
import { space } from './tokens';

/** Stands above a list, and narrows it. */
export function FilterField(props: { label: string; value: string; onChangeText(text: string): void }): ReactElement {
  return (
    <View style={styles.filter}>
      <TextField icon={Search} inputMode="search" autoCorrect={false} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
