import type { TaskHeading } from '@volunteer/core/schemas/outreach';
import type { Translations } from '@volunteer/core/tasks/task-fields';
import { useI18n } from '../i18n/use-i18n';
import { Card } from '../ui/card';
import { useIsNarrowLayout } from '../ui/font-scale';
import { Row, Stack } from '../ui/layout';
import { Phrases } from '../ui/phrases';
import { Text } from '../ui/text';
import { CategoryTile } from './category-tile';
import { listTimeParts } from './task-time';

export function TaskSummary({ task }: { task: TaskHeading & { titleTranslations?: Translations } }) {
  const { locale } = useI18n();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isNarrow && <CategoryTile category={task.category} />}
        <Stack gap="none" grow>
          <Phrases bold phrases={listTimeParts(task, locale, true)} />
          <Text variant="heading" direction="auto">
            {task.titleTranslations?.[locale] ?? task.title}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
