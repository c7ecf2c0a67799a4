import type { Task } from '@volunteer/core/schemas/tasks';
import Baby from 'lucide-react-native/icons/baby';
import IdCard from 'lucide-react-native/icons/id-card';
import { listTaskTags } from '../../../components/task-tags';
import { useI18n } from '../../../i18n/use-i18n';
import { FactRow } from '../../../ui/fact-row';
import { Section } from '../../../ui/section';

export function TaskRequirements({ task }: { task: Task }) {
  const { t } = useI18n();
  // Children's and home tasks always have a tag, because they force approval or a pair.
  const tags = listTaskTags(task);
  if (tags.length === 0 || task.capacity === 0) return null;
  return (
    <Section title={t('tasks.requirements.title')}>
      {tags.map(({ flag, icon }) => (
        <FactRow key={flag} icon={icon} text={t(`tasks.requirements.${flag}`)} />
      ))}
      {task.children && <FactRow icon={Baby} text={t('tasks.requirements.children')} />}
      {(task.children || task.atHome) && <FactRow icon={IdCard} text={t('tasks.requirements.adult')} />}
    </Section>
  );
}
