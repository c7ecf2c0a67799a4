import { useI18n } from '../../../i18n/use-i18n';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Text } from '../../../ui/text';
import { HoursFields } from './hours-fields';
import type { RepeatPlan } from './use-repeat-plan';

export function GradualHoursFields({ plan }: { plan: RepeatPlan }) {
  const { t } = useI18n();
  const { sourceHours, gradualHours, setGradualHours } = plan;
  return (
    <>
      <Checkbox
        label={t('posting.repeat.gradual')}
        hint={t('posting.repeat.gradualHint')}
        value={gradualHours !== null}
        onChange={(isGradual) =>
          setGradualHours(isGradual ? { firstDay: sourceHours, lastDay: sourceHours } : null)
        }
      />
      {gradualHours &&
        (['firstDay', 'lastDay'] as const).map((field) => (
          <Card key={field} accessibilityLabel={t(`posting.repeat.${field}`)}>
            <Text bold color="fruit">
              {t(`posting.repeat.${field}`)}
            </Text>
            <HoursFields
              hours={gradualHours[field]}
              onChange={(hours) => setGradualHours({ ...gradualHours, [field]: hours })}
            />
          </Card>
        ))}
    </>
  );
}
