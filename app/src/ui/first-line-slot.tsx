import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextStyle } from './text';

/** Centres `children` on the first line of the body text beside it. */
export function FirstLineSlot({ children }: { children: ReactNode }) {
  const { lineHeight } = useTextStyle('body', false);
  // `lineHeight` includes a browser's text size, but not a phone's, which is applied natively.
  const { fontScale } = useWindowDimensions();
  return <View style={{ height: lineHeight * fontScale, justifyContent: 'center' }}>{children}</View>;
}
