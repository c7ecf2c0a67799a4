import type { Notice } from '@volunteer/core/schemas/notices';
import { getLondonTime } from '@volunteer/core/time/london';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useI18n();
  const isUnread = notice.readAt === null;
  return (
    <Card gap="xs" href={notice.path ?? undefined} highlighted={isUnread}>
      <Row>
        <Row wrap grow>
          {isUnread && <Tag tone="success" label={t('notifications.inbox.unread')} />}
          <Text variant="small" color="muted">
            {getLondonTime(notice.createdAt)}
          </Text>
        </Row>
        {notice.path ? <Icon icon={ChevronRight} color="muted" /> : null}
      </Row>
      <Text variant="heading">{notice.title}</Text>
      {notice.taskTitle ? (
        <Text bold color="fruit" direction="auto">
          {notice.taskTitle}
        </Text>
      ) : null}
      <Text>{notice.body}</Text>
    </Card>
  );
}
