import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Medallion } from './ornaments/medallion';
import { Text } from './text';
import { space } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Fills a place that has nothing to show, or failed, and says what to do next. */
export function EmptyState({ title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Medallion size={96} />
      <Text variant="title" centered style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text color="inkSoft" centered style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  text: { width: '100%', maxWidth: 400 },
});
