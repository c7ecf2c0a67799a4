import { useFocusEffect, type Href } from 'expo-router';
import { use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../device/use-device';
import { useFontScale } from './font-scale';
import { startLoadingFont } from './fonts';
import { ScreenContext, ScreenRoleContext } from './screen-context';
import { BackButton } from './screen-header';
import { sizes, spacing, useColors, useIsWideLayout } from './theme';

const MAX_FONT_SCALE_FOR_FIXED_FOOTER = 1.4;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 560;

export interface ScreenFrameProps {
  title: string;
  /** Where Back leads when a deep link opened the screen. `null` removes the button. */
  backHref?: Href | null;
  /** Replaces Back's navigation, for a step inside one route. */
  onBack?: () => void;
  /** The bottom bar: a summary or a blocking reason, and the filled button. */
  footer?: ReactNode;
  /** Uses a laptop's width instead of a readable column. */
  wide?: boolean;
}

export function getColumnStyle(wide = false): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: wide ? sizes.wideWidth : sizes.readableWidth,
    paddingHorizontal: spacing.lg,
  };
}

/** A fixed footer would cover most of a short window or of very large text, so there it scrolls. */
export function useIsFooterFixed(): boolean {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return fontScale <= MAX_FONT_SCALE_FOR_FIXED_FOOTER && height >= MIN_HEIGHT_FOR_FIXED_FOOTER;
}

/** The parts of a screen that do not scroll: safe areas, keyboard avoidance, Back and the bottom bar. */
export function ScreenFrame(props: ScreenFrameProps & { children: ReactNode }) {
  const { title, backHref = '/', onBack, footer, wide, children } = props;
  const { placement } = use(ScreenContext);
  const role = use(ScreenRoleContext);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFooterFixed = useIsFooterFixed();
  const isWideLayout = useIsWideLayout();
  const hasBackButton = placement === 'stack' ? backHref !== null || onBack : placement === 'tab' && onBack;
  const columnStyle = getColumnStyle(wide);

  const { setTitle, focusScreen, interceptBackButton } = useDevice();
  const screenRef = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      setTitle(title);
      return focusScreen(screenRef.current);
    }, [setTitle, focusScreen, title]),
  );
  useFocusEffect(useCallback(() => onBack && interceptBackButton(onBack), [interceptBackButton, onBack]));
  useEffect(startLoadingFont, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <View
        ref={screenRef}
        role={role}
        aria-label={placement === 'pane' ? title : undefined}
        style={{
          flex: 1,
          paddingTop: insets.top + (isWideLayout ? spacing.lg : spacing.sm),
          paddingBottom: placement === 'tab' ? 0 : insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        }}
      >
        {hasBackButton && (
          <View style={columnStyle}>
            <BackButton fallbackHref={backHref ?? '/'} onPress={onBack} />
          </View>
        )}
        <View style={{ flex: 1 }}>{children}</View>
        {footer && isFooterFixed ? (
          <ScrollView
            // A browser announces a banner reliably only inside a live region that already exists.
            aria-live="polite"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={[styles.footer, { borderColor: colors.line }]}
            contentContainerStyle={[columnStyle, styles.footerContent]}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '65%', borderTopWidth: 1 },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
