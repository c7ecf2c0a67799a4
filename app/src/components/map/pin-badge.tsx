import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

/** The count is at the centre, which marks the position. Android clips a marker to this box. */
export const PIN_SIZE = { width: 112, height: 124 };

// The cluster radius is fixed, so larger text would overlap. The list has the same facts at any size.
const MAX_FONT_SCALE = 1;

interface PinBadgeProps {
  taskCount: number;
  areaName: string;
  isCluster: boolean;
  isSelected: boolean;
}

export function PinBadge({ taskCount, areaName, isCluster, isSelected }: PinBadgeProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.fruit;
  return (
    <View style={styles.pin}>
      <View
        style={[
          styles.ring,
          { backgroundColor: colors.card },
          isCluster && { borderWidth: 2, borderColor: backgroundColor },
        ]}
      >
        <View style={[styles.count, { backgroundColor }]}>
          <Text bold color="card" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {taskCount}
          </Text>
        </View>
      </View>
      <View style={[styles.name, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <Text
          variant="small"
          align="center"
          direction="ltr"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.nameText}
        >
          {areaName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    ...PIN_SIZE,
    alignItems: 'center',
    paddingTop: (PIN_SIZE.height - sizes.target) / 2,
    pointerEvents: 'box-none',
  },
  ring: { minWidth: sizes.target, height: sizes.target, padding: 3, borderRadius: radius.pill },
  count: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  name: { maxWidth: '100%', paddingHorizontal: spacing.xs, borderWidth: 1, borderRadius: radius.tag },
  nameText: { fontSize: 15, lineHeight: 18 },
});
