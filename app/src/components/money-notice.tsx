import Info from 'lucide-react-native/icons/info';
import { useI18n } from '../i18n/use-i18n';
import { FactRow } from '../ui/fact-row';

export function MoneyNotice() {
  const { t } = useI18n();
  return <FactRow icon={Info} text={t('tasks.money.notice')} hint={t('tasks.money.details')} />;
}
