import { use, useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from './screen-context';
import { radius } from './theme';

export interface Focusable {
  focus: () => void;
}

interface FocusTargetProps {
  ref: Ref<Focusable>;
  /** A text input among `children`, which takes the focus instead of their container. */
  inputRef?: RefObject<Focusable | null>;
  children: ReactNode;
}

/**
 * Gives a section or a field the `focus` method that a form calls on its first invalid field.
 * It scrolls explicitly, because focusing reveals at most a text input, and never the error below it.
 */
export function FocusTarget({ ref, inputRef, children }: FocusTargetProps) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (!viewRef.current) return;
      (inputRef ?? viewRef).current?.focus();
      scrollToView?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} tabIndex={inputRef ? undefined : -1} style={{ borderRadius: radius.tag }}>
      {children}
    </View>
  );
}
