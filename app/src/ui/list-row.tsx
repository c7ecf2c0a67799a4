import type { Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from './font-scale';
import { Icon, type IconSource } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  href?: Href;
  onPress?: () => void;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  danger?: boolean;
  /** Tags or further lines under the subtitle. No controls: the row is one target. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, href, onPress, selected, danger, children }: ListRowProps) {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      href={href}
      onPress={onPress}
      aria-current={selected}
      style={[
        styles.row,
        selected
          ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      {icon && !isNarrow && <Icon icon={icon} color={danger ? 'danger' : 'fruit'} />}
      <Stack gap="xs" grow>
        <Text bold direction="auto" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      <Icon icon={ChevronRight} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
