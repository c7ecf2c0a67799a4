import { translateError } from '@volunteer/core/errors';
import { getEntryName } from '@volunteer/core/reports/register-table';
import type { RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import { decideApproval } from '@volunteer/core/signups/decide-join';
import { isolateText } from '@volunteer/core/text/bidi';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useSignupAction } from '../../../data/roster';
import { useNow } from '../../../data/use-now';
import { useSession } from '../../../data/use-session';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Confirmation } from '../../../ui/confirmation';
import { Column, Row } from '../../../ui/layout';
import { EntrySummary } from './entry-summary';
import { PersonLink } from './person-link';
import type { AnswerStatus } from './use-answered-requests';

interface RequestProps {
  task: RosterTask;
  entry: RosterEntry;
  onAnswer: (status: AnswerStatus) => void;
}

/** Returns why the user cannot approve `entry`, or null if they can. */
function useBlockingReason(task: RosterTask, entry: RosterEntry): string | null {
  const { t } = useI18n();
  const { user } = useSession();
  const decision = decideApproval(task, entry, useNow());
  if (entry.userId === user?.id) return t('roster.request.own');
  if (!entry.eligible) return t('roster.request.ineligible');
  return decision.ok ? null : translateError(t, decision);
}

function RequestActions({ task, entry, onAnswer }: RequestProps) {
  const { t } = useI18n();
  const approve = useSignupAction(entry.id, 'approve', () => onAnswer('confirmed'));
  const decline = useSignupAction(entry.id, 'decline', () => onAnswer('declined'));
  const [isDeclining, setIsDeclining] = useState(false);
  const blockingReason = useBlockingReason(task, entry);
  const name = getEntryName(t, entry);

  if (isDeclining) {
    return (
      <Confirmation
        danger
        question={t('roster.request.declineQuestion', { name: isolateText(name) })}
        message={t('roster.remove.message')}
        confirmLabel={t('roster.request.declineConfirm')}
        onConfirm={decline.run}
        onCancel={() => setIsDeclining(false)}
      />
    );
  }
  return (
    <>
      {blockingReason !== null && <Banner announced={false} message={blockingReason} />}
      <ErrorBanner error={approve.error} />
      <Row wrap>
        <Column minWidth={142}>
          <Button
            icon={Check}
            label={t('roster.request.approve')}
            accessibilityLabel={t('roster.request.approveNamed', { name })}
            disabled={blockingReason !== null}
            onPress={approve.run}
          />
        </Column>
        <Column minWidth={100}>
          <Button
            variant="danger"
            label={t('roster.request.decline')}
            accessibilityLabel={t('roster.request.declineNamed', { name })}
            onPress={() => setIsDeclining(true)}
          />
        </Column>
      </Row>
    </>
  );
}

export function RequestCard(props: RequestProps) {
  const { t } = useI18n();
  const { task, entry } = props;
  return (
    <Card accessibilityLabel={getEntryName(t, entry)}>
      <EntrySummary task={task} entry={entry} />
      <PersonLink entry={entry} />
      {entry.status === 'pending' && <RequestActions {...props} />}
      {entry.status === 'confirmed' && <Banner tone="success" message={t('roster.request.approved')} />}
      {entry.status === 'declined' && <Banner tone="neutral" message={t('roster.request.declined')} />}
    </Card>
  );
}
