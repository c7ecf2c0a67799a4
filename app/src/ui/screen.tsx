import { useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { Stack } from './layout';
import { ScrollToViewContext } from './screen-context';
import { ScreenFrame, useIsFooterFixed, type ScreenFrameProps } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { spacing } from './theme';
import { useScrollProps } from './use-scroll-props';

interface ScreenProps extends ScreenFrameProps, ScreenHeaderProps {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  scrollRef?: RefObject<ScrollView | null>;
  /** Secondary content, which comes after `footer` when that scrolls with the page. */
  end?: ReactNode;
  children?: ReactNode;
}

/** A scrolling screen. Use `ListScreen` for a list of unbounded length. */
export function Screen({ onRefresh, scrollRef: parentScrollRef, end, children, ...props }: ScreenProps) {
  const scrollProps = useScrollProps({ wide: props.wide, onRefresh });
  const isFooterFixed = useIsFooterFixed();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated: false }));
    },
    [scrollRef],
  );

  return (
    <ScreenFrame {...props}>
      <ScrollView {...scrollProps} ref={scrollRef}>
        <View ref={contentRef} style={{ gap: spacing.lg }}>
          <ScreenHeader {...props} />
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          {props.footer && !isFooterFixed ? <Stack gap="sm">{props.footer}</Stack> : null}
          {end}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
