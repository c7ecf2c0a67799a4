import { useI18n } from '../i18n/use-i18n';
import { RadioGroup } from '../ui/radio-group';

interface SeriesScopeFieldProps {
  laterCount: number;
  includeLater: boolean;
  onChange: (includeLater: boolean) => void;
  laterHint?: string;
}

/** Renders nothing for a task that has no later tasks in a series. */
export function SeriesScopeField({ laterCount, includeLater, onChange, laterHint }: SeriesScopeFieldProps) {
  const { t } = useI18n();
  if (laterCount === 0) return null;
  return (
    <RadioGroup
      label={t('posting.scope.label')}
      options={[
        { value: 'single', label: t('posting.scope.single') },
        { value: 'later', label: t('posting.scope.later', { count: laterCount }), hint: laterHint },
      ]}
      value={includeLater ? 'later' : 'single'}
      onChange={(scope) => onChange(scope === 'later')}
    />
  );
}
