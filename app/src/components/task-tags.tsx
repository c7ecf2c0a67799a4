import type { SafetyFlags } from '@volunteer/core/tasks/flags';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useI18n } from '../i18n/use-i18n';
import { Row } from '../ui/layout';
import { Tag } from '../ui/tag';

const TAGS = [
  { flag: 'needsApproval', icon: Hourglass },
  { flag: 'needsPair', icon: Users },
  { flag: 'needsDbs', icon: ShieldCheck },
] as const;

export function listTaskTags(task: Partial<SafetyFlags>) {
  return TAGS.filter(({ flag }) => task[flag]);
}

export function TaskTags({ task }: { task: Partial<SafetyFlags> & { flexible?: boolean } }) {
  const { t } = useI18n();
  const tags = listTaskTags(task);
  if (tags.length === 0 && !task.flexible) return null;
  return (
    <Row wrap>
      {task.flexible && <Tag icon={Clock} tone="fruit" label={t('common.chooseHours')} />}
      {tags.map(({ flag, icon }) => (
        <Tag key={flag} icon={icon} label={t(`common.tags.${flag}`)} />
      ))}
    </Row>
  );
}
