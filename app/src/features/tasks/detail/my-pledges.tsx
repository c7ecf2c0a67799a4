import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { Ref } from 'react';
import { View } from 'react-native';
import { formatPledges } from '../../../components/format-pledges';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { FactRow } from '../../../ui/fact-row';

/** What the volunteer has promised and where to bring it, for the top of the screen. */
export function MyPledges({ task, ref }: { task: Task; ref: Ref<View> }) {
  const { t } = useI18n();
  const pledges = task.items
    .filter((item) => item.myQuantity > 0)
    .map((item) => ({ name: item.name, quantity: item.myQuantity }));
  if (pledges.length === 0 || !isTaskActive(task)) return null;
  return (
    <View ref={ref} tabIndex={-1} style={{ outlineWidth: 0 }}>
      <Banner
        tone="success"
        icon={Package}
        title={t('tasks.items.promised')}
        message={formatPledges(t, pledges)}
      >
        {task.dropOff ? (
          <FactRow icon={MapPin} text={task.dropOff} direction="auto" hint={t('tasks.items.dropOff')} />
        ) : null}
      </Banner>
    </View>
  );
}
