import { Tabs } from 'expo-router/js-tabs';
import { memo, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSession } from '../data/use-session';
import { Row } from '../ui/layout';
import { ScreenContext } from '../ui/screen-context';
import { useColors, useIsWideLayout } from '../ui/theme';
import { listShortcuts, listTabs } from './destinations';
import { renderGuardedScreen } from './route-guard';
import { Shortcuts } from './shortcuts';
import { MIN_TAB_WIDTH, TabBar } from './tab-bar';

// Memoized, because a new ScreenContext value on each navigation would render every tab's header again.
export const TabsLayout = memo(function TabsLayout() {
  const { user } = useSession();
  const colors = useColors();
  const slots = use(ScreenContext);
  // A wide layout has the root layout's side bar instead of the tab bar and the header's shortcuts.
  const isWide = useIsWideLayout();
  const { width } = useWindowDimensions();
  if (!user) return null;

  // The narrowest phones fit four tabs, so there Organise moves to the header.
  const allTabs = listTabs(user);
  const fitsAllTabs = width >= allTabs.length * MIN_TAB_WIDTH;
  const tabs = allTabs.filter((tab) => fitsAllTabs || tab !== 'organise');
  const shortcuts = [...allTabs.filter((tab) => !tabs.includes(tab)), ...listShortcuts(user)];

  const headerActions = !isWide && (
    <Row wrap gap="md" style={{ flexShrink: 1, marginStart: 'auto' }}>
      <Shortcuts destinations={shortcuts} layout="stacked" />
    </Row>
  );
  return (
    <ScreenContext value={{ ...slots, placement: 'tab', headerActions }}>
      <Tabs
        backBehavior="history"
        screenLayout={renderGuardedScreen}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        tabBar={() => !isWide && <TabBar tabs={tabs} />}
      />
    </ScreenContext>
  );
});
