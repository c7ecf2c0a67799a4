import type { RosterEntry } from '@volunteer/core/schemas/roster';
import User from 'lucide-react-native/icons/user';
import { useSession } from '../../../data/use-session';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';

/** Renders only for a coordinator, and only if `entry` has an account. */
export function PersonLink({ entry }: { entry: RosterEntry }) {
  const { t } = useI18n();
  const { user } = useSession();
  if (user?.role !== 'coordinator' || entry.userId === null) return null;
  return (
    <Button
      variant="quiet"
      icon={User}
      label={t('roster.openPerson')}
      href={`/coordinate/people/${entry.userId}`}
    />
  );
}
