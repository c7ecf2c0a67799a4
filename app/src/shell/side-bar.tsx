import type { Me } from '@volunteer/core/schemas/account';
import { useSegments } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/use-i18n';
import { DateFruit } from '../ui/date-fruit';
import { useFontScale } from '../ui/font-scale';
import { Divider, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { sizes, spacing, useColors } from '../ui/theme';
import { listShortcuts, listTabs } from './destinations';
import { NavigationLink } from './navigation-link';
import { Shortcuts } from './shortcuts';

export function SideBar({ user }: { user: Me }) {
  const { t } = useI18n();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const width = sizes.sideBar * useFontScale();
  const isOutsideTabs = useSegments()[0] !== '(tabs)';
  return (
    <View
      role="navigation"
      aria-label={t('common.navigation.label')}
      style={[
        styles.bar,
        { width, paddingTop: insets.top, borderColor: colors.line, backgroundColor: colors.card },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <DateFruit size={44} />
          <Text variant="title" color="fruit">
            {t('common.appName')}
          </Text>
        </Row>
        {listTabs(user).map((tab) => (
          <NavigationLink key={tab} destination={tab} layout="inline" dismissTo={isOutsideTabs} />
        ))}
        <Divider />
        <Shortcuts destinations={listShortcuts(user)} layout="inline" />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderEndWidth: 1 },
  content: { gap: spacing.sm, padding: spacing.lg },
  brand: { paddingBottom: spacing.md },
});
