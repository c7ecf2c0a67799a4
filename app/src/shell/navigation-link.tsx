import { usePathname } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { radius, spacing, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { DESTINATIONS, type Destination } from './destinations';

const MAX_BADGE_COUNT = 99;

interface NavigationLinkProps {
  destination: Destination;
  /** 'stacked' puts the label under the icon, for the tab bar and the header. */
  layout: 'stacked' | 'inline';
  unreadCount?: number;
  dismissTo?: boolean;
  maxFontScale?: number;
}

// Memoized, so that a navigation renders only the links whose `isCurrent` has changed.
const DestinationLink = memo(function DestinationLink({
  destination,
  layout,
  unreadCount = 0,
  dismissTo,
  maxFontScale,
  isCurrent,
}: NavigationLinkProps & { isCurrent: boolean }) {
  const { t } = useI18n();
  const colors = useColors();
  const { path, icon } = DESTINATIONS[destination];
  const label = t(`common.navigation.${destination}`);
  const isStacked = layout === 'stacked';
  const color = isCurrent ? 'primary' : 'muted';
  const highlight = isCurrent && { backgroundColor: colors.primarySoft };

  return (
    <Touchable
      href={path}
      dismissTo={dismissTo}
      aria-label={unreadCount > 0 ? t('common.navigation.unread', { label, number: unreadCount }) : label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      style={isStacked ? styles.stacked : [styles.inline, highlight]}
    >
      <View style={isStacked && [styles.pill, highlight]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text
        variant={isStacked ? 'small' : 'body'}
        bold={isCurrent}
        color={color}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {unreadCount > 0 && (
        <View style={[styles.badge, isStacked && styles.stackedBadge, { backgroundColor: colors.fruit }]}>
          <Text variant="small" bold color="page" align="center" maxFontSizeMultiplier={1}>
            {Math.min(unreadCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

export function NavigationLink(props: NavigationLinkProps) {
  const pathname = usePathname();
  const { path } = DESTINATIONS[props.destination];
  return <DestinationLink {...props} isCurrent={pathname === path || pathname.startsWith(`${path}/`)} />;
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1, alignItems: 'center', borderRadius: radius.control },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.card },
  badge: { minWidth: 24, paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  stackedBadge: { position: 'absolute', top: -spacing.xs, start: '55%' },
});
