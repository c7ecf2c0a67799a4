import type { Task } from '@volunteer/core/schemas/tasks';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useSetWaitlisted } from '../data/outreach';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';

interface WaitlistButtonProps {
  /** A task for which `decideJoin` returns `task_full`. */
  task: Task;
  variant?: 'filled' | 'outline';
}

export function WaitlistButton({ task, variant = 'outline' }: WaitlistButtonProps) {
  const { t } = useI18n();
  const setWaitlisted = useSetWaitlisted(task.id);
  const { onWaitlist } = task;
  return (
    <Stack gap="sm">
      <ErrorBanner error={setWaitlisted.error} />
      {onWaitlist && <Banner tone="success" message={t('outreach.waitlist.joined')} />}
      <Button
        variant={onWaitlist ? 'outline' : variant}
        icon={onWaitlist ? BellOff : Bell}
        label={t(onWaitlist ? 'outreach.waitlist.leave' : 'outreach.waitlist.join')}
        onPress={() => setWaitlisted.run(!onWaitlist)}
      />
    </Stack>
  );
}
