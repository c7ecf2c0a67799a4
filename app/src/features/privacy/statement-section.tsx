import { Fragment } from 'react';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

/** `statements` is a group of translated messages, shown in catalog order. */
export function StatementSection({
  title,
  statements,
}: {
  title: string;
  statements: Record<string, string>;
}) {
  return (
    <Section title={title}>
      <Card>
        {Object.entries(statements).map(([key, statement], index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <Text>{statement}</Text>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
