import type { TaskHeading } from '@volunteer/core/schemas/outreach';
import type { Translations } from '@volunteer/core/tasks/task-fields';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import { CategoryTile } from './category-tile';
import { useI18n } from '../i18n/use-i18n';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';

export function TaskSummary({ task }: { task: TaskHeading & { titleTranslations?: Translations } }) {
  const { locale } = useI18n();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CategoryTile category={task.category} />
        <Stack gap="none" grow>
          <Text bold>{formatDayAndTimeRange(task.startsAt, task.endsAt, locale)}</Text>
          <Text variant="heading" direction="auto">
            {task.titleTranslations?.[locale] ?? task.title}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
