import {
  FEEDBACK_FILTERS,
  type FeedbackEntry,
  type FeedbackQuery,
} from '@volunteer/core/schemas/safeguarding';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useApiList } from '../../data/use-api-list';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useResultCountAnnouncement } from '../../ui/use-announcement';
import { CoordinatorSplitView } from './coordinator-menu';

function FeedbackCard({ taskId, taskTitle, rating, text, personId, personName, concernId }: FeedbackEntry) {
  const { t } = useI18n();
  return (
    <Card gap="sm" accessibilityLabel={taskTitle}>
      <Row wrap justify="space-between">
        <Text bold direction="auto">
          {taskTitle}
        </Text>
        <Tag icon={Star} tone="fruit" label={t('safeguarding.feedback.rating', { rating })} />
      </Row>
      {text ? (
        <Text direction="auto" align="natural">
          {text}
        </Text>
      ) : null}
      <Row wrap gap="none" style={{ columnGap: spacing.xl }}>
        {personId ? (
          <Button
            variant="quiet"
            icon={User}
            label={personName ?? t('people.unnamed')}
            href={`/coordinate/people/${personId}`}
          />
        ) : null}
        <Button
          variant="quiet"
          icon={ClipboardList}
          label={t('common.openTask')}
          href={`/organise/${taskId}`}
        />
        {concernId ? (
          <Button
            variant="quiet"
            icon={Flag}
            label={t('safeguarding.feedback.openConcern')}
            href={`/coordinate/concerns/${concernId}`}
          />
        ) : null}
      </Row>
    </Card>
  );
}

function FeedbackList() {
  const { t, locale } = useI18n();
  const [filter, setFilter] = useState<FeedbackQuery['filter']>('all');
  const feedback = useApiList('/api/feedback', { query: { filter } });
  useResultCountAnnouncement(feedback.data && feedback);
  return (
    <ListScreen
      title={t('safeguarding.feedback.title')}
      subtitle={t('safeguarding.feedback.subtitle')}
      backHref="/coordinate"
      list={feedback}
      getKey={(entry) => entry.signupId}
      getHeading={(entry) => formatDayOf(entry.createdAt, locale)}
      renderItem={(entry) => <FeedbackCard {...entry} />}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('safeguarding.feedback.emptyTitle')}
          message={t('safeguarding.feedback.emptyMessage')}
        />
      }
    >
      <SegmentedControl
        label={t('safeguarding.feedback.title')}
        options={FEEDBACK_FILTERS.map((value) => ({
          value,
          label: t(`safeguarding.feedback.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}

export function FeedbackListScreen() {
  return (
    <CoordinatorSplitView href="/coordinate/feedback">
      <FeedbackList />
    </CoordinatorSplitView>
  );
}
