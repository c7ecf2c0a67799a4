import { formatMonth } from '@volunteer/core/time/format';
import { getLondonDay } from '@volunteer/core/time/london';
import FileText from 'lucide-react-native/icons/file-text';
import { DatesCard } from '../../components/dates-card';
import { SignupCard } from '../../components/signup-card';
import { useMyDates } from '../../data/tasks';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { DateFruit } from '../../ui/date-fruit';
import { ListScreen } from '../../ui/list-screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';

export function DatesScreen() {
  const { t, locale } = useI18n();
  const list = useMyDates();
  const { total = 0, awaitingFeedback = [] } = list.data ?? {};

  return (
    <ListScreen
      title={t('common.navigation.dates')}
      list={{ ...list, items: [...awaitingFeedback, ...list.items] }}
      getKey={(task) => task.mySignup.id}
      getHeading={({ mySignup }) =>
        mySignup.datesAwarded === null
          ? t('dates.awaitingFeedback')
          : formatMonth(getLondonDay(mySignup.slotStart), locale)
      }
      renderItem={(task) => <SignupCard task={task} />}
      end={<Text color="muted">{t('dates.explanation')}</Text>}
      empty={
        <EmptyState
          illustration={<DateFruit size={60} />}
          title={t('dates.emptyTitle')}
          message={t('dates.explanation')}
        >
          <Button variant="filled" label={t('common.findTask')} href="/" />
        </EmptyState>
      }
    >
      {total > 0 && (
        <>
          <DatesCard large count={total} />
          <Button icon={FileText} label={t('reports.statement.title')} href="/statement" />
        </>
      )}
    </ListScreen>
  );
}
