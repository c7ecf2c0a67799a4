import { communityUpdateSchema, type Community } from '@volunteer/core/schemas/community';
import { useState } from 'react';
import { useUpdateCommunity } from '../../data/setup';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { FormTextField } from '../../ui/form/form-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Section } from '../../ui/section';

function toFormValues({ name, contactEmail, contactPhone }: Community) {
  return { name: name ?? '', contactEmail: contactEmail ?? '', contactPhone: contactPhone ?? '' };
}

export function CommunityForm({ community }: { community: Community }) {
  const { t } = useI18n();
  const form = useSchemaForm(communityUpdateSchema, toFormValues(community));
  const { isDirty } = form.formState;
  const updateCommunity = useUpdateCommunity();
  const [hasSaved, setHasSaved] = useState(false);

  const handleSubmit = form.createSubmitHandler(async (values) => {
    const result = await updateCommunity.run(values);
    if (result.ok) form.reset(toFormValues(result.data));
    setHasSaved(result.ok);
    return result;
  });
  const fieldProps = { control: form.control, onSubmitEditing: () => void handleSubmit() };

  return (
    <Section title={t('community.details.title')} hint={t('community.details.hint')}>
      <FormTextField {...fieldProps} name="name" label={t('community.details.name')} />
      <FormTextField
        {...fieldProps}
        name="contactEmail"
        label={t('community.details.email')}
        direction="ltr"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        name="contactPhone"
        label={t('community.details.phone')}
        direction="ltr"
        inputMode="tel"
      />
      <FormError control={form.control} />
      {hasSaved && !isDirty && <Banner tone="success" message={t('common.saved')} />}
      <Button variant="filled" label={t('common.save')} onPress={handleSubmit} />
      <DiscardGuard hasChanges={isDirty} />
    </Section>
  );
}
