import { Link, router, type Href } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { hasUnsavedInput, requestLeave } from './leave-interceptors';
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
      style={({ pressed }) => [
        { minHeight: sizes.target, minWidth: sizes.target, opacity: pressed ? PRESSED_OPACITY : 1 },
        surfaceStyle,
      ]}
    />
  );
}

/** The unstyled base of buttons, cards and rows. */
export function Touchable({ href, replace, dismissTo, style, onPress, ...props }: TouchableProps) {
  if (href === undefined || props.disabled)
    return <Surface {...props} onPress={onPress} surfaceStyle={style} />;

  const handleLinkPress = (event: GestureResponderEvent) => {
    onPress?.(event);
    if (!(replace || dismissTo) || !hasUnsavedInput()) return;
    event.preventDefault();
    requestLeave(() => (dismissTo ? router.dismissTo(href) : router.replace(href)));
  };
  return (
    <Link href={href} replace={replace} dismissTo={dismissTo} asChild>
      <Surface {...props} onPress={handleLinkPress} surfaceStyle={style} />
    </Link>
  );
}
