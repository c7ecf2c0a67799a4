import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/use-i18n';
import { Row } from '../ui/layout';
import { spacing, useColors } from '../ui/theme';
import type { Destination } from './destinations';
import { NavigationLink } from './navigation-link';

/** The average width of a tab at the default text size in Turkish, which has the longest labels. */
export const MIN_TAB_WIDTH = 74;

/** Labels follow the user's text size only as far as they fit on one line. */
export function TabBar({ tabs }: { tabs: Destination[] }) {
  const { t } = useI18n();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxFontScale = useWindowDimensions().width / tabs.length / MIN_TAB_WIDTH;
  return (
    <Row
      wrap
      gap="none"
      role="navigation"
      aria-label={t('common.navigation.label')}
      style={{
        paddingTop: spacing.sm,
        paddingBottom: Math.max(insets.bottom, spacing.xs),
        paddingHorizontal: Math.max(insets.left, insets.right),
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
      }}
    >
      {tabs.map((tab) => (
        <NavigationLink key={tab} destination={tab} layout="stacked" maxFontScale={maxFontScale} />
      ))}
    </Row>
  );
}
