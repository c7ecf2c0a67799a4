import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, spacing, useColors, type ColorName } from '../ui/theme';

interface BarRowProps {
  label: string;
  /** States `value` in words. The bar itself is hidden from screen readers. */
  valueText: string;
  value: number;
  maxValue: number;
  color?: ColorName;
}

/** One labelled horizontal bar: a progress bar alone, or a bar chart when stacked. */
export function BarRow({ label, valueText, value, maxValue, color = 'primary' }: BarRowProps) {
  const colors = useColors();
  const percentage = maxValue > 0 ? (100 * value) / maxValue : 0;
  return (
    <Stack gap="xs" accessible>
      <Row wrap gap="none" style={{ columnGap: spacing.sm }}>
        <Text>{label}</Text>
        <Text bold color={color} style={styles.value}>
          {valueText}
        </Text>
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.sunken }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: { marginStart: 'auto' },
  track: { flexDirection: 'row', height: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { borderRadius: radius.pill },
});
