import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from './layout';
import { BackInterceptorContext, type BackInterceptor } from './screen-context';
import {
  getColumnStyle,
  INSET_FOCUS_RING,
  ScreenFrame,
  useIsFooterFixed,
  useRefreshControl,
  type ScreenFrameProps,
} from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { spacing } from './theme';

interface ScreenProps extends ScreenFrameProps, ScreenHeaderProps {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  /** Secondary links, which come after `footer` when that scrolls with the page. */
  end?: ReactNode;
  children?: ReactNode;
}

/** A scrolling screen. Use `ListScreen` for a list of unbounded length. */
export function Screen({ onRefresh, scrollRef, end, children, ...props }: ScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const isFooterFixed = useIsFooterFixed();
  const backInterceptorRef = useRef<BackInterceptor>(null);
  return (
    <BackInterceptorContext value={backInterceptorRef}>
      <ScreenFrame {...props}>
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a screen that contains no control.
          tabIndex={0}
          style={INSET_FOCUS_RING}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[getColumnStyle(props.wide), styles.content]}
        >
          <ScreenHeader {...props} />
          {children}
          {props.footer && !isFooterFixed ? <Stack gap="sm">{props.footer}</Stack> : null}
          {end}
        </ScrollView>
      </ScreenFrame>
    </BackInterceptorContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
