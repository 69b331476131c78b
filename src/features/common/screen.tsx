import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../ui/theme';
import { column, space } from '../../ui/tokens';
import { TopBar, type TopBarProps } from '../../ui/top-bar';
import { useNavigate } from './routes';

interface PaperProps {
  children: ReactNode;
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabs?: boolean;
}

/** The same on both sides, so that a page stays in the middle beside a notch. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}

/** A screen's ground, clear of the notch and the system's bars. */
export function Paper({ children, aboveTabs }: PaperProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom, paddingHorizontal: useSideInset() };
  return (
    <View role="main" style={[useStyles().paper, insets]}>
      {children}
    </View>
  );
}

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** For content that is not a list of its own. */
  scroll?: boolean;
}

/** A titled screen in a readable column, clear of the keyboard. Outside the tabs it has a back button. */
export function Screen({ children, scroll, ...bar }: ScreenProps): ReactElement {
  const navigation = useNavigate();
  const styles = useStyles();
  const inTabs = navigation.getParent() !== undefined;
  return (
    <Paper aboveTabs={inTabs}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <TopBar onBack={inTabs ? undefined : navigation.goBack} {...bar} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.scrolled]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </Paper>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: space.xl },
}));
