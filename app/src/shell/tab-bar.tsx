import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/use-i18n';
import { Row } from '../ui/layout';
import { spacing, useColors } from '../ui/theme';
import type { Destination } from './destinations';
import { NavigationLink } from './navigation-link';

// Below this width per tab, the Turkish labels fit on one line only in a smaller size.
const MIN_REGULAR_TAB_WIDTH = 74;
const COMPACT_LABEL_STYLE = { fontSize: 13 };

/** Tabs are as wide as their labels and wrap onto a second line, so a label is never clipped. */
export function TabBar({ tabs }: { tabs: Destination[] }) {
  const { t } = useI18n();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().width / tabs.length < MIN_REGULAR_TAB_WIDTH;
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
        <NavigationLink
          key={tab}
          destination={tab}
          layout="stacked"
          labelStyle={isCompact ? COMPACT_LABEL_STYLE : undefined}
        />
      ))}
    </Row>
  );
}
