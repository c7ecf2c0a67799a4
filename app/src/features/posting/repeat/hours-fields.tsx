import { useI18n } from '../../../i18n/use-i18n';
import { Column, Row } from '../../../ui/layout';
import { TimeField } from '../../../ui/picker-fields';
import type { PickedHours } from './use-repeat-plan';

export function HoursFields({
  hours,
  onChange,
}: {
  hours: PickedHours;
  onChange: (hours: PickedHours) => void;
}) {
  const { t } = useI18n();
  return (
    <Row wrap gap="md" align="flex-start">
      {(['startTime', 'endTime'] as const).map((field) => (
        <Column key={field} minWidth={120}>
          <TimeField
            label={t(`posting.form.${field}`)}
            value={hours[field]}
            onChange={(time) => onChange({ ...hours, [field]: time })}
          />
        </Column>
      ))}
    </Row>
  );
}
