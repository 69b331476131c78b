import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from '@lucide/icons/icons/book-open';
import LibraryBig from '@lucide/icons/icons/library-big';
import Search from '@lucide/icons/icons/search';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../features/common/routes';
import { HomeScreen } from '../features/home/home-screen';
import { LibraryScreen } from '../features/library/library-screen';
import { useLibraryWarmUp } from '../features/library/use-library-warm-up';
import { MiniPlayer } from '../features/player/mini-player';
import { SearchScreen } from '../features/search/search-screen';
import { useTranslation } from '../i18n/translation';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { makeStyles } from '../ui/theme';
import { column, space } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { screenLayout } from './screen-layout';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', component: HomeScreen, icon: BookOpen, label: 'tabs.home' },
  { name: 'Search', component: SearchScreen, icon: Search, label: 'tabs.search' },
  { name: 'Library', component: LibraryScreen, icon: LibraryBig, label: 'tabs.library' },
] as const;

/** Our own bar, since the library's has a fixed height that cuts off tall scripts and enlarged text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <MiniPlayer />
      <View role="tablist" style={[column, styles.tabs]}>
        {TABS.map(({ name, icon, label }, index) => {
          const selected = index === state.index;
          const color = selected ? 'primary' : 'inkSoft';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name, state.routes[index].params)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="caption" color={color} centered style={styles.label}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  useLibraryWarmUp();
  return (
    <Tab.Navigator
      // Out of a web page's layout, a list forgets how far it was scrolled.
      detachInactiveScreens={Platform.OS !== 'web'}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: 2,
    padding: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  label: { maxWidth: '100%' },
}));
