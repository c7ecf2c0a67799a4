import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing, tones, useColors, type Spacing, type Tone } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  tone?: Tone;
  /** Draws a strong border, for the today card and for the selected entry of a list. */
  highlighted?: boolean;
  gap?: Spacing;
  /** With `href` or `onPress` the whole card is one target, so it must contain no other control. */
  href?: Href;
  onPress?: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
}

export function Card({
  tone,
  highlighted,
  gap = 'md',
  href,
  onPress,
  accessibilityLabel,
  children,
}: CardProps) {
  const colors = useColors();
  const backgroundColor = colors[tone ? tones[tone].background : 'card'];
  const style = [
    {
      gap: spacing[gap],
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: tone ? backgroundColor : colors.line,
      backgroundColor,
    },
    highlighted && {
      borderWidth: sizes.controlBorder,
      borderColor: colors[tones[tone ?? 'success'].foreground],
    },
  ];

  if (href === undefined && !onPress) {
    return (
      <View role={accessibilityLabel ? 'group' : undefined} aria-label={accessibilityLabel} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable href={href} onPress={onPress} aria-label={accessibilityLabel} style={style}>
      {children}
    </Touchable>
  );
}
