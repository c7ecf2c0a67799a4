import type { ConcernStatus } from '@volunteer/core/safeguarding/concerns';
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

export function NotesSection({ concern, draft, onDraftChange }: { concern: Concern } & NoteDraftProps) {
  const { t } = useI18n();
  const [isSaved, setIsSaved] = useState(false);
  const params = { path: { id: concern.id } };

  // One mutation for every action, so that only the latest error is shown.
  const updateConcern = useApiMutation(async (api, action: 'note' | ConcernStatus) => {
    setIsSaved(false);
    if (action === 'note') await api.POST('/api/concerns/{id}/notes', { params, body: { text: draft } });
    else {
      const body = action === 'closed' ? { status: action, outcome: draft } : { status: action };
      await api.PUT('/api/concerns/{id}/status', { params, body });
    }
    if (action === 'note' || action === 'closed') onDraftChange('');
    setIsSaved(true);
  });
  const isFieldError = updateConcern.error?.field !== undefined;

  return (
    <Section title={t('safeguarding.concerns.notes')}>
      {concern.notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      {concern.status === 'open' && (
        <Button label={t('safeguarding.concerns.takeUp')} onPress={() => updateConcern.run('in_progress')} />
      )}
      <TextField
        multiline
        label={t('safeguarding.concerns.note')}
        hint={t('safeguarding.concerns.notesHint')}
        error={isFieldError ? updateConcern.errorMessage : undefined}
        value={draft}
        onChange={(text) => {
          setIsSaved(false);
          updateConcern.clearError();
          onDraftChange(text);
        }}
      />
      {!isFieldError && <ErrorBanner error={updateConcern.error} />}
      {isSaved && <Banner tone="success" message={t('common.saved')} />}
      <Button
        variant="filled"
        label={t('safeguarding.concerns.addNote')}
        onPress={() => updateConcern.run('note')}
      />
      {concern.status === 'closed' ? (
        <Button label={t('safeguarding.concerns.reopen')} onPress={() => updateConcern.run('in_progress')} />
      ) : (
        <Button label={t('safeguarding.concerns.close')} onPress={() => updateConcern.run('closed')} />
      )}
    </Section>
  );
}
