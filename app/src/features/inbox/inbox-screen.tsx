import { getLondonDay } from '@volunteer/core/time/london';
import { router, useFocusEffect } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback } from 'react';
import { useMarkNoticesRead, useNotices } from '../../data/notices';
import { useNow } from '../../data/use-now';
import { formatRelativeDay } from '../../i18n/format';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';
import { NoticeCard } from './notice-card';

export function InboxScreen() {
  const { t, locale } = useI18n();
  const today = getLondonDay(useNow());
  const list = useNotices();
  const markNoticesRead = useMarkNoticesRead();
  const newestUnreadId = list.items.find((notice) => notice.readAt === null)?.id;

  // The list is not refetched afterwards, so the notices keep their "New" tag while they are being read.
  useFocusEffect(
    useCallback(() => {
      if (newestUnreadId) void markNoticesRead(newestUnreadId);
    }, [markNoticesRead, newestUnreadId]),
  );

  return (
    <ListScreen
      title={t('common.navigation.inbox')}
      list={list}
      getKey={(notice) => String(notice.id)}
      getHeading={(notice) => formatRelativeDay(t, locale, getLondonDay(notice.createdAt), today)}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      empty={
        <EmptyState
          icon={Inbox}
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
        >
          <Button variant="filled" label={t('common.findTask')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      }
    />
  );
}
