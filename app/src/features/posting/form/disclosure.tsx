import type { TaskFormValues } from '@volunteer/core/schemas/task-form';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { get, useFormState, type FieldPath } from 'react-hook-form';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import type { TaskForm } from './use-task-form';

interface DisclosureProps {
  form: TaskForm;
  label: string;
  /** The fields among `children`. An error on any of them expands the disclosure. */
  fieldNames: FieldPath<TaskFormValues>[];
  /** Expands the disclosure even without an error. */
  needsReview?: boolean;
  children: ReactNode;
}

export function Disclosure({ form, label, fieldNames, needsReview = false, children }: DisclosureProps) {
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  const mustExpand = needsReview || fieldNames.some((name) => get(errors, name));
  if (mustExpand && !isExpanded) setIsExpanded(true);
  // A tap is painted before the fields mount. A field with an error mounts at once, to receive the focus.
  const canMountFields = useDeferredValue(isExpanded) || mustExpand;
  return (
    <Stack gap="lg">
      <Button
        variant="quiet"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={label}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && canMountFields && children}
    </Stack>
  );
}
