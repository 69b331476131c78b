import X from '@lucide/icons/icons/x';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/translation';
import { Button, IconButton } from './button';
import { DirectionView } from './direction';
import { Text, Title } from './text';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Keeps one height, so that its buttons stay under the finger while it pages through titles. */
  tall?: boolean;
}

/** Tells a sheet that one nested in it has opened or closed. */
const Cover = createContext<(covered: boolean) => void>(() => {});

/** Lifting the finger whose long press opened a sheet would have a browser click what is now under it. */
function ignoreEarlierTouch(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const onLift = (event: Event): unknown => (event.target as Element).closest('[aria-modal]') ?? event.preventDefault();
  document.addEventListener('touchend', onLift);
  return () => document.removeEventListener('touchend', onLift);
}

/** A panel over the bottom of the screen, open while it is mounted. */
export function Sheet({ title, onClose, children, footer, tall }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [covered, setCovered] = useState(false);
  const coverOuter = useContext(Cover);
  useEffect(() => {
    coverOuter(true);
    return () => coverOuter(false);
  }, [coverOuter]);
  useEffect(ignoreEarlierTouch, []);
  return (
    // Not animated: iOS refuses to present a modal while another is still leaving, and one sheet often leads to the next.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top + space.xxl }]}>
        <View style={styles.backdrop} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <DirectionView
          direction={direction}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Title style={styles.title}>{title}</Title>
            <IconButton icon={X} color="inkSoft" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            key={title}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Cover value={setCovered}>{children}</Cover>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something is deleted. React Native's `Alert` does nothing on the web. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttons = (
    <>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      {!!message && <Text style={styles.message}>{message}</Text>}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000080' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  tall: { height: '90%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { paddingBottom: space.md },
  message: { paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
