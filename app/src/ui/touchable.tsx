import { Link, type Href } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, sizes } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes the element a link to this route. */
  href?: Href;
  /** With `href`, replaces the current screen instead of opening another. */
  replace?: boolean;
  /** With `href`, closes screens until that one is on top. Use it to return to a tab from outside the tabs. */
  dismissTo?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/**
 * A Pressable with the minimum target size and the pressed state. Parents that take `asChild` merge
 * `style` as a plain object, which drops a style function, so the style is passed as `surfaceStyle`.
 */
export function Surface({ surfaceStyle, ...props }: PressableProps & { surfaceStyle: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, surfaceStyle]}
    />
  );
}

/** The unstyled base of buttons, cards and rows. */
export function Touchable({ href, replace, dismissTo, style, ...props }: TouchableProps) {
  const surface = <Surface {...props} surfaceStyle={style} />;
  if (href === undefined || props.disabled) return surface;
  return (
    <Link href={href} replace={replace} dismissTo={dismissTo} asChild>
      {surface}
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: PRESSED_OPACITY },
});
