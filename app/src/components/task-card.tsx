import type { TaskCard as TaskCardData } from '@volunteer/core/schemas/tasks';
import type { SafetyFlags } from '@volunteer/core/tasks/flags';
import { isolateText } from '@volunteer/core/text/bidi';
import type { Href } from 'expo-router';
import { formatList } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { Card } from '../ui/card';
import { useIsNarrowLayout } from '../ui/font-scale';
import { Icon, type IconSource } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Phrases } from '../ui/phrases';
import { Text } from '../ui/text';
import { tones, type Tone } from '../ui/theme';
import { CategoryTile } from './category-tile';
import { listTaskTags, TaskTags } from './task-tags';
import { listTimeParts } from './task-time';

export interface StatusLine {
  text: string;
  tone: Tone;
  icon?: IconSource;
}

type TaskSummary = Pick<TaskCardData, 'id' | 'title' | 'category' | 'startsAt' | 'endsAt' | 'areaName'> &
  Partial<SafetyFlags> & { flexible?: boolean };

interface TaskCardProps {
  task: TaskSummary;
  /** The closing line: places left, items needed or the viewer's own status. */
  statusLine?: StatusLine;
  /** Adds the day to the time, for a card that is not under a day heading. */
  showDay?: boolean;
  /** Defaults to the task's detail screen, unless `onPress` is set. */
  href?: Href;
  onPress?: () => void;
  selected?: boolean;
}

export function TaskCard({ task, statusLine, showDay = false, href, onPress, selected }: TaskCardProps) {
  const { t, locale } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const timeParts = listTimeParts(task, locale, showDay);
  const category = t(`common.categories.${task.category}`);
  const area = isolateText(task.areaName);
  const accessibilityLabel = formatList(t, [
    task.title,
    ...timeParts,
    ...(task.flexible ? [t('common.chooseHours')] : []),
    category,
    area,
    ...listTaskTags(task).map(({ flag }) => t(`common.tags.${flag}`)),
    ...(statusLine ? [statusLine.text] : []),
  ]);

  return (
    <Card
      href={href ?? (onPress ? undefined : `/tasks/${task.id}`)}
      onPress={onPress}
      highlighted={selected}
      accessibilityLabel={accessibilityLabel}
    >
      {isNarrow && (
        <Row gap="md">
          <CategoryTile category={task.category} />
          <Text variant="small" color="muted">
            {category}
          </Text>
        </Row>
      )}
      <Row gap="md" align="flex-start">
        {!isNarrow && <CategoryTile category={task.category} />}
        <Stack gap="none" grow>
          <Phrases bold phrases={timeParts} />
          <Text variant="heading" direction="auto">
            {task.title}
          </Text>
          <Phrases
            variant="small"
            color="muted"
            separator=" · "
            phrases={isNarrow ? [area] : [category, area]}
          />
        </Stack>
      </Row>
      <TaskTags task={task} />
      {statusLine && (
        <Row>
          {statusLine.icon && <Icon icon={statusLine.icon} color={tones[statusLine.tone].foreground} />}
          <Text bold color={tones[statusLine.tone].foreground}>
            {statusLine.text}
          </Text>
        </Row>
      )}
    </Card>
  );
}
