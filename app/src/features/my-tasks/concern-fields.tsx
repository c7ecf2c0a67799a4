import type { Feedback } from '@volunteer/core/schemas/signups';
import { useController, type Control } from 'react-hook-form';
import { ConcernSubjectField } from '../../components/concern-subject-field';
import { EmergencyBanner } from '../../components/emergency-banner';
import { FocusTarget } from '../../ui/focus-target';

export function ConcernFields({ control }: { control: Control<Feedback, unknown, Feedback> }) {
  const {
    field: { ref: aboutRef, ...aboutField },
    fieldState: aboutState,
  } = useController({ control, name: 'about' });
  const personId = useController({ control, name: 'aboutPersonId' });
  const name = useController({ control, name: 'aboutName' });
  return (
    <>
      <EmergencyBanner />
      <FocusTarget ref={aboutRef}>
        <ConcernSubjectField
          value={{
            about: aboutField.value,
            aboutPersonId: personId.field.value,
            aboutName: name.field.value,
          }}
          error={aboutState.error?.message}
          onChange={(subject) => {
            aboutField.onChange(subject.about);
            personId.field.onChange(subject.aboutPersonId);
            name.field.onChange(subject.aboutName);
          }}
        />
      </FocusTarget>
    </>
  );
}
