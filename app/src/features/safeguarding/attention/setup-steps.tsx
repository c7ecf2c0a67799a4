import type { SetupStep } from '@volunteer/core/safeguarding/attention';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useI18n } from '../../../i18n/use-i18n';
import type { IconSource } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

const TARGETS: Record<SetupStep, { icon: IconSource; href: string }> = {
  community: { icon: Pencil, href: '/coordinate/setup' },
  contacts: { icon: LifeBuoy, href: '/coordinate/contacts' },
  people: { icon: UserPlus, href: '/coordinate/people' },
  task: { icon: ClipboardList, href: '/organise/new' },
};

export function SetupSteps({ steps }: { steps: SetupStep[] }) {
  const { t } = useI18n();
  if (steps.length === 0) return null;
  return (
    <Section title={t('safeguarding.attention.setup.title')}>
      {steps.map((step) => (
        <ListRow
          key={step}
          {...TARGETS[step]}
          title={t(`safeguarding.attention.setup.${step}.label`)}
          subtitle={t(`safeguarding.attention.setup.${step}.hint`)}
        />
      ))}
    </Section>
  );
}
