import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { InterruptedVisitBanner } from '../components/interrupted-visit-banner';
import { OfflineBanner } from '../components/offline-banner';
import { PushSynchronizer } from '../data/push-synchronizer';
import { useSession } from '../data/use-session';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { ScreenContext, type ScreenSlots } from '../ui/screen-context';
import { useColors, useIsWideLayout } from '../ui/theme';
import { renderGuardedScreen } from './route-guard';
import { SideBar } from './side-bar';

const STACK_SLOTS: ScreenSlots = {
  placement: 'stack',
  banner: (
    <>
      <OfflineBanner />
      <InterruptedVisitBanner />
    </>
  ),
};

export function RootLayout() {
  const { direction } = useI18n();
  const { user } = useSession();
  const { stackPresentation } = useDevice();
  const colors = useColors();
  const isWide = useIsWideLayout();
  return (
    <LocaleProvider direction={direction}>
      <StatusBar style="auto" />
      <PushSynchronizer />
      <View dir={direction} style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.page }}>
        {isWide && user?.profileComplete && <SideBar user={user} />}
        <View style={{ flex: 1 }}>
          <ScreenContext value={STACK_SLOTS}>
            <Stack
              screenLayout={renderGuardedScreen}
              screenOptions={{
                headerShown: false,
                presentation: stackPresentation,
                contentStyle: { backgroundColor: colors.page },
              }}
            />
          </ScreenContext>
        </View>
      </View>
    </LocaleProvider>
  );
}
