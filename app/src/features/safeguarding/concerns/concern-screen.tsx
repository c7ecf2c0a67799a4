import type { Concern } from '@volunteer/core/schemas/concerns';
import { isolateText } from '@volunteer/core/text/bidi';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ConcernStatusTag } from '../../../components/concern-status-tag';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useApiQuery } from '../../../data/use-api-query';
import { formatList } from '../../../i18n/format';
import { formatTimestamp } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider, Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { QueryView } from '../../../ui/states';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { PersonLink } from '../person-link';
import { AddSubjectButton } from './add-subject-button';
import { NotesSection, type NoteDraftProps } from './notes-section';

/** Marks a new concern as in progress, which tells the other coordinators that it is being handled. */
function StartReviewButton({ concern: { id, status } }: { concern: Concern }) {
  const { t } = useI18n();
  const startReview = useApiMutation((api) =>
    api.PUT('/api/concerns/{id}/status', { params: { path: { id } }, body: { status: 'in_progress' } }),
  );
  useAnnouncement(status === 'in_progress' ? t('safeguarding.concerns.statuses.in_progress') : undefined);
  if (status !== 'open') return null;
  return (
    <>
      <ErrorBanner error={startReview.error} />
      <Button variant="filled" label={t('safeguarding.concerns.takeUp')} onPress={() => startReview.run()} />
    </>
  );
}

function ConcernCard({ concern }: { concern: Concern }) {
  const { t, locale } = useI18n();
  const { status, source, text, about, aboutName, caller, createdAt } = concern;
  const subjectKind = t(about ? `safeguarding.subject.kinds.${about}` : 'safeguarding.concerns.aboutUnknown');
  const subject = aboutName ? formatList(t, [subjectKind, isolateText(aboutName)]) : subjectKind;
  return (
    <Card>
      <Row wrap>
        <ConcernStatusTag status={status} />
        <Tag label={t(`safeguarding.concerns.sources.${source}`)} />
        <Text variant="small" color="muted">
          {formatTimestamp(createdAt, locale)}
        </Text>
      </Row>
      <Text direction="auto" align="natural">
        {text || t('safeguarding.concerns.noText')}
      </Text>
      <Divider />
      <Text color="muted">{t('safeguarding.concerns.about', { subject })}</Text>
      {caller ? (
        <Text color="muted">{t('safeguarding.concerns.caller', { caller: isolateText(caller) })}</Text>
      ) : null}
      <StartReviewButton concern={concern} />
    </Card>
  );
}

function InvolvedSection({ concern }: { concern: Concern }) {
  const { t, locale } = useI18n();
  const { source, reporterId, reporterName, subjects, task } = concern;
  const reporterRole = t(
    source === 'phone' ? 'safeguarding.concerns.logger' : 'safeguarding.concerns.reporter',
  );
  return (
    <Section title={t('safeguarding.concerns.involved')}>
      <PersonLink id={reporterId} name={reporterName} subtitle={reporterRole} />
      {subjects.map((subject, index) => (
        <PersonLink key={index} {...subject} subtitle={t('safeguarding.concerns.subject')} />
      ))}
      {task && (
        <ListRow
          icon={ClipboardList}
          title={task.title}
          subtitle={formatTimestamp(task.startsAt, locale)}
          href={`/organise/${task.id}`}
        />
      )}
      <AddSubjectButton key={subjects.length} concern={concern} />
    </Section>
  );
}

export function ConcernScreen({ concernId, ...draftProps }: { concernId: string } & NoteDraftProps) {
  const { t } = useI18n();
  const query = useApiQuery('/api/concerns/{id}', { path: { id: concernId } });
  return (
    <Screen
      title={t('safeguarding.concerns.detailTitle')}
      backHref="/coordinate/concerns"
      onRefresh={query.refresh}
    >
      <QueryView query={query}>
        {(concern) => (
          <Stack gap="xl">
            <ConcernCard concern={concern} />
            {concern.outcome ? (
              <Banner
                tone="success"
                announced={false}
                title={t('safeguarding.concerns.outcome')}
                message={isolateText(concern.outcome)}
              />
            ) : null}
            <InvolvedSection concern={concern} />
            <NotesSection concern={concern} {...draftProps} />
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
