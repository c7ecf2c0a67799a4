import { postcodeSchema } from '@volunteer/core/schemas/fields';
import { audienceInputSchema } from '@volunteer/core/schemas/outreach';
import { typedNumberSchema } from '@volunteer/core/schemas/task-form';
import type { TimeRange } from '@volunteer/core/tasks/hours';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useAudienceCount } from '../../../data/outreach';
import { useSession } from '../../../data/use-session';
import { useI18n } from '../../../i18n/use-i18n';
import { FactRow } from '../../../ui/fact-row';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useRequestedFlags, type TaskForm } from './use-task-form';

/** Shows how many volunteers could be asked to help at `range`. */
export function AudienceCount({ form, range }: { form: TaskForm; range: TimeRange }) {
  const { t } = useI18n();
  const { user } = useSession();
  const flags = useRequestedFlags(form);
  const [postcode, capacity, flexible, minMinutes, languages] = useWatch({
    control: form.control,
    name: ['areaPostcode', 'capacity', 'flexible', 'minMinutes', 'languages'],
  });
  const hasPostcode = postcodeSchema.safeParse(postcode).success;
  const input = audienceInputSchema.safeParse({
    ...flags,
    ...range,
    // The form asks for the time before the location.
    areaPostcode: hasPostcode ? postcode : user?.postcode,
    capacity: typedNumberSchema.parse(capacity),
    flexible,
    minMinutes,
    languages,
  });
  const count = useAudienceCount(input.data);
  const text = count ? t('outreach.audience.count', { count }) : t('outreach.audience.none');
  useAnnouncement(count === null ? undefined : text);
  if (count === null) return null;

  const countHint = t(count > 0 ? 'outreach.audience.hint' : 'outreach.audience.noneHint');
  return (
    <FactRow
      bold
      icon={Users}
      text={text}
      hint={hasPostcode ? countHint : t('outreach.audience.ownPostcodeHint')}
    />
  );
}
