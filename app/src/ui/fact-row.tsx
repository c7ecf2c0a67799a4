import type { ReactNode } from 'react';
import { FirstLineSlot } from './first-line-slot';
import { useIsNarrowLayout } from './font-scale';
import { Icon, type IconSource } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

interface FactRowProps {
  icon: IconSource;
  text: string;
  /** The direction of `text`. See `Text`. */
  direction?: 'auto' | 'ltr';
  hint?: string;
  bold?: boolean;
  color?: ColorName;
  /** Makes the row a button, named by an underlined `label` below `text`. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function FactRow({ icon, text, direction, hint, bold, color, action, children }: FactRowProps) {
  const isNarrow = useIsNarrowLayout();
  const picture = <Icon icon={icon} color={color} />;
  const mainText = (
    <Text bold={bold} color={color} direction={direction}>
      {text}
    </Text>
  );
  const content = (
    <Row gap="md" align="flex-start">
      {!isNarrow && <FirstLineSlot>{picture}</FirstLineSlot>}
      <Stack gap="none" grow>
        {/* A narrow layout has no room for an indent, so text that needs several lines goes below the icon. */}
        {isNarrow ? (
          <Row wrap style={{ rowGap: 0 }}>
            {picture}
            {mainText}
          </Row>
        ) : (
          mainText
        )}
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
        {action && (
          <Text color="primary" style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        )}
        {children}
      </Stack>
    </Row>
  );
  return action ? <Touchable onPress={action.onPress}>{content}</Touchable> : content;
}
