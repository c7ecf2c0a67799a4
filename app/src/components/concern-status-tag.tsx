import type { ConcernStatus } from '@volunteer/core/safeguarding/concerns';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useI18n } from '../i18n/use-i18n';
import { Tag } from '../ui/tag';

const STATUS_STYLES = {
  open: { icon: CircleAlert, tone: 'danger' },
  in_progress: { icon: Hourglass, tone: 'info' },
  closed: { icon: CircleCheck, tone: 'success' },
} as const;

export function ConcernStatusTag({ status }: { status: ConcernStatus }) {
  const { t } = useI18n();
  return <Tag {...STATUS_STYLES[status]} label={t(`safeguarding.concerns.statuses.${status}`)} />;
}
