import ArrowLeft from '@lucide/icons/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/translation';
import { IconButton } from './button';
import { Title } from './text';
import { space } from './tokens';

export interface TopBarProps {
  title: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  onBack?(): void;
}

export function TopBar({ title, actions, onBack }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon={ArrowLeft} directional label={t('common.back')} onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.first]}>
        {typeof title === 'string' ? <Title color="primary">{title}</Title> : title}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1, paddingStart: space.xs },
  first: { paddingStart: space.md },
});
