import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from './screen-context';
import { radius } from './theme';

export interface Focusable {
  focus: () => void;
}

/**
 * Gives a section or a field the `focus` method that a form calls on its first invalid field.
 * It scrolls explicitly, because on a phone only a text input scrolls into view when it is focused.
 */
export function FocusTarget({ ref, children }: { ref: Ref<Focusable>; children: ReactNode }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (!viewRef.current) return;
      viewRef.current.focus();
      scrollToView?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} tabIndex={-1} style={{ borderRadius: radius.tag }}>
      {children}
    </View>
  );
}
