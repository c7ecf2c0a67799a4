import { OrganiserTaskList } from '../../components/organiser-task-list';
import { useI18n } from '../../i18n/use-i18n';
import { SplitView } from '../../ui/split-view';

export function OrganiseScreen() {
  const { t } = useI18n();
  return <SplitView list={<OrganiserTaskList />} detail={null} placeholder={t('posting.list.placeholder')} />;
}
