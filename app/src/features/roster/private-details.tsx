import type { Task } from '@volunteer/core/schemas/tasks';
import { isolateText } from '@volunteer/core/text/bidi';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import { OrganiserContactRow } from '../../components/organiser-contact-row';
import { AddressRow, RecipientPhoneRow, VisitNotesRow } from '../../components/private-rows';
import { TaskTags } from '../../components/task-tags';
import { useTask } from '../../data/tasks';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';

function DetailsCard({ task }: { task: Task }) {
  const { t } = useI18n();
  const { recipientNamePrivate, leadName } = task;
  const organiserName = task.organiser?.displayName;
  return (
    <Card>
      {task.addressPrivate ? (
        <AddressRow task={task} />
      ) : (
        <FactRow icon={MapPin} text={task.areaName} direction="auto" />
      )}
      {recipientNamePrivate ? (
        <FactRow
          icon={House}
          text={recipientNamePrivate}
          direction="auto"
          hint={t('roster.manage.recipient')}
        />
      ) : null}
      <RecipientPhoneRow task={task} />
      <VisitNotesRow task={task} />
      {organiserName ? (
        <FactRow icon={User} text={t('roster.manage.organiser', { name: isolateText(organiserName) })} />
      ) : null}
      {leadName ? (
        <FactRow icon={UserCheck} text={t('tasks.facts.ledBy', { name: isolateText(leadName) })} />
      ) : null}
      <OrganiserContactRow task={task} />
      {/* "Choose your hours" is addressed to volunteers. */}
      <TaskTags task={{ ...task, flexible: false }} />
    </Card>
  );
}

/** Reads the task itself, because a roster carries no private field. */
export function PrivateDetails({ taskId }: { taskId: string }) {
  const { t } = useI18n();
  return (
    <Section title={t('roster.manage.details')}>
      <QueryView query={useTask(taskId)}>{(task) => <DetailsCard task={task} />}</QueryView>
    </Section>
  );
}
