import type { Concern } from '@volunteer/core/schemas/concerns';
import { isolateText } from '@volunteer/core/text/bidi';
import { useState } from 'react';
import { ConcernStatusTag } from '../../../components/concern-status-tag';
import { useApiMutation } from '../../../data/use-api-mutation';
import { formatTimestamp } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';

export interface NoteDraftProps {
  draft: string;
  onDraftChange: (draft: string) => void;
}

function NoteCard({ authorName, text, status, subjectName, createdAt }: Concern['notes'][number]) {
  const { t, locale } = useI18n();
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text bold direction="auto">
          {authorName ?? t('people.unnamed')}
        </Text>
        <Text variant="small" color="muted">
          {formatTimestamp(createdAt, locale)}
        </Text>
      </Row>
      {status && <ConcernStatusTag status={status} />}
      {subjectName !== null && (
        <Text>{t('safeguarding.concerns.about', { subject: isolateText(subjectName) })}</Text>
      )}
      {text ? (
        <Text direction="auto" align="natural">
          {text}
        </Text>
      ) : null}
    </Card>
  );
}

type ConcernAction = 'addNote' | 'close' | 'reopen';

export function NotesSection({ concern, draft, onDraftChange }: { concern: Concern } & NoteDraftProps) {
  const { t } = useI18n();
  const [completedAction, setCompletedAction] = useState<ConcernAction | null>(null);
  const params = { path: { id: concern.id } };
  const isClosed = concern.status === 'closed';
  const statusAction = isClosed ? 'reopen' : 'close';

  // One mutation for every action, so that only the latest error is shown.
  const updateConcern = useApiMutation(async (api, action: ConcernAction) => {
    setCompletedAction(null);
    if (action === 'addNote') {
      await api.POST('/api/concerns/{id}/notes', { params, body: { text: draft } });
    } else if (action === 'close') {
      await api.PUT('/api/concerns/{id}/status', { params, body: { status: 'closed', outcome: draft } });
    } else {
      await api.PUT('/api/concerns/{id}/status', { params, body: { status: 'in_progress' } });
    }
    if (action !== 'reopen') onDraftChange('');
    setCompletedAction(action);
  });
  const { error, errorMessage } = updateConcern;
  const isFieldError = error?.field !== undefined;
  const isOutcomeMissing = error?.field === 'outcome' && error.code === 'required';
  const fieldMessage = isOutcomeMissing ? t('safeguarding.concerns.outcomeMissing') : errorMessage;

  return (
    <Section title={t('safeguarding.concerns.notes')}>
      {concern.notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      {completedAction && (
        <Banner tone="success" message={t(`safeguarding.concerns.results.${completedAction}`)} />
      )}
      <TextField
        multiline
        label={t(isClosed ? 'safeguarding.concerns.laterNote' : 'safeguarding.concerns.note')}
        hint={t('safeguarding.concerns.notesHint')}
        error={isFieldError ? fieldMessage : undefined}
        value={draft}
        onChange={(text) => {
          updateConcern.clearError();
          onDraftChange(text);
        }}
      />
      {!isFieldError && <ErrorBanner error={error} />}
      <Button
        variant={concern.status === 'open' ? 'outline' : 'filled'}
        label={t('safeguarding.concerns.addNote')}
        onPress={() => updateConcern.run('addNote')}
      />
      <Button
        label={t(`safeguarding.concerns.${statusAction}`)}
        onPress={() => updateConcern.run(statusAction)}
      />
    </Section>
  );
}
