import type { ReactNode } from 'react';
import { FirstLineSlot } from './first-line-slot';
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
  const content = (
    <Row gap="md" align="flex-start">
      <FirstLineSlot>
        <Icon icon={icon} color={color} />
      </FirstLineSlot>
      <Stack gap="none" grow>
        <Text bold={bold} color={color} direction={direction}>
          {text}
        </Text>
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
