import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useFontScale } from './font-scale';
import { registerStyle } from './register-style';
import { spacing, useColors, type Spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow = false, style, ...props }: StackProps) {
  const stackStyle = registerStyle({ gap: spacing[gap], alignItems: align, ...(grow && { flex: 1 }) });
  return <View {...props} style={[stackStyle, style]} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap = false, style, ...props }: RowProps) {
  const rowStyle = registerStyle({
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  });
  return <Stack {...props} gap={gap} align={align} style={[rowStyle, style]} />;
}

/** A child of `<Row wrap>` that shares the line, and moves to its own when it would be under `minWidth`. */
export function Column({ minWidth = 140, children }: { minWidth?: number | 'content'; children: ReactNode }) {
  const fontScale = useFontScale();
  const flexBasis = minWidth === 'content' ? 'auto' : minWidth * fontScale;
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{children}</View>;
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}
