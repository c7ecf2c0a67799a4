import type { Task } from '@volunteer/core/schemas/tasks';
import { formatDayAndTime } from '@volunteer/core/time/format';
import { useI18n } from '../i18n/use-i18n';
import { Card } from '../ui/card';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function AnnouncementList({
  title,
  announcements,
}: {
  title: string;
  announcements: Task['announcements'];
}) {
  const { locale } = useI18n();
  if (announcements.length === 0) return null;
  return (
    <Section title={title}>
      {announcements.map(({ id, text, createdAt }) => (
        <Card key={id} tone="info" gap="xs">
          <Text align="natural">{text}</Text>
          <Text variant="small" color="muted">
            {formatDayAndTime(createdAt, locale)}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
