import { audienceInputSchema, type AudienceInput } from '@volunteer/core/schemas/outreach';
import Users from 'lucide-react-native/icons/users';
import { useAudienceCount } from '../data/outreach';
import { useI18n } from '../i18n/use-i18n';
import { FactRow } from '../ui/fact-row';
import { Stack } from '../ui/layout';

/** Shows how many volunteers could be asked to help with an unsaved `task`, once its fields are valid. */
export function AudienceCount({ task }: { task: Partial<AudienceInput> }) {
  const { t } = useI18n();
  const count = useAudienceCount(audienceInputSchema.safeParse(task).data);
  if (count === null) return null;
  return (
    <Stack aria-live="polite">
      <FactRow
        bold
        icon={Users}
        text={count > 0 ? t('outreach.audience.count', { count }) : t('outreach.audience.none')}
        hint={t(count > 0 ? 'outreach.audience.hint' : 'outreach.audience.noneHint')}
      />
    </Stack>
  );
}
