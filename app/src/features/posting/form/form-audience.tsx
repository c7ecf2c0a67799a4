import { typedNumberSchema } from '@volunteer/core/schemas/task-form';
import type { TimeRange } from '@volunteer/core/tasks/hours';
import { useWatch } from 'react-hook-form';
import { AudienceCount } from '../../../components/audience-count';
import { useRequestedFlags, type TaskForm } from './use-task-form';

export function FormAudience({ form, range }: { form: TaskForm; range: TimeRange }) {
  const flags = useRequestedFlags(form);
  const [areaPostcode, typedCapacity, flexible, minMinutes, languages] = useWatch({
    control: form.control,
    name: ['areaPostcode', 'capacity', 'flexible', 'minMinutes', 'languages'],
  });
  const capacity = typedNumberSchema.parse(typedCapacity);
  return (
    <AudienceCount task={{ ...flags, ...range, areaPostcode, capacity, flexible, minMinutes, languages }} />
  );
}
