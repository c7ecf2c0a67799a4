import { LocaleProvider, Stack } from 'expo-router';
import { View } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useColors } from '../ui/theme';

export function RootLayout() {
  const { direction } = useI18n();
  const colors = useColors();
  return (
    <LocaleProvider direction={direction}>
      <View dir={direction} style={{ flex: 1, backgroundColor: colors.page }}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
      </View>
    </LocaleProvider>
  );
}
