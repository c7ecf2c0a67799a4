import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  /** A quiet button or a tag at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <Stack>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {action}
        </Row>
        {hint ? <Text color="muted">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}
