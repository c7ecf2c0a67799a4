import type { HistoryEntry, Person } from '@volunteer/core/schemas/people';
import { formatTimeRange } from '@volunteer/core/time/format';
import { SIGNUP_STATUS_STYLES } from '../../components/signup-status';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { DateFruit } from '../../ui/date-fruit';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export function HistorySummary({ person }: { person: Person }) {
  const { t } = useI18n();
  return (
    <Section title={t('people.history.title')} hint={t('people.history.privacy')}>
      <Card tone="fruit">
        <Row gap="md" align="flex-start">
          <DateFruit />
          <Stack gap="none" grow>
            <Text variant="title" color="fruit">
              {t('dates.count', { count: person.datesTotal })}
            </Text>
            <Text>{t('people.history.finished', { total: person.finishedCount })}</Text>
            <Text>{t('people.history.noShows', { total: person.noShowCount })}</Text>
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}

/** Leads to the task's roster, where attendance is corrected. */
export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t, locale } = useI18n();
  const { taskId, title, status, slotStart, slotEnd, datesAwarded } = entry;
  return (
    <ListRow
      title={title}
      subtitle={`${formatDayOf(slotStart, locale)} · ${formatTimeRange(slotStart, slotEnd)}`}
      href={`/organise/${taskId}`}
    >
      <Row wrap>
        <Tag {...SIGNUP_STATUS_STYLES[status]} label={t(`common.signupStatuses.${status}`)} />
        {datesAwarded ? (
          <Row gap="xs">
            <DateFruit size={24} />
            <Text variant="small" color="fruit">
              {t('dates.count', { count: datesAwarded })}
            </Text>
          </Row>
        ) : null}
      </Row>
    </ListRow>
  );
}
