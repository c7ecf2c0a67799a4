import { Tabs } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSession } from '../data/use-session';
import { Row } from '../ui/layout';
import { ScreenContext } from '../ui/screen-context';
import { useColors, useIsWideLayout } from '../ui/theme';
import { listTabs } from './destinations';
import { renderGuardedScreen } from './route-guard';
import { Shortcuts } from './shortcuts';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  const { user } = useSession();
  const colors = useColors();
  const slots = use(ScreenContext);
  // A wide layout has the root layout's side bar instead of the tab bar and the header's shortcuts.
  const isWide = useIsWideLayout();
  if (!user) return null;

  const headerActions = !isWide && (
    <Row gap="md" style={{ marginStart: 'auto' }}>
      <Shortcuts user={user} layout="stacked" />
    </Row>
  );
  return (
    <ScreenContext value={{ ...slots, placement: 'tab', headerActions }}>
      <Tabs
        backBehavior="history"
        screenLayout={renderGuardedScreen}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        tabBar={() => !isWide && <TabBar tabs={listTabs(user)} />}
      />
    </ScreenContext>
  );
}
