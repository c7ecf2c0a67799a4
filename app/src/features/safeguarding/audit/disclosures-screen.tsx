import { disclosureSearchSchema, type Disclosures } from '@volunteer/core/schemas/audit';
import { useState } from 'react';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { FormError } from '../../../ui/form/form-error';
import { FormTextField } from '../../../ui/form/form-fields';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';
import { CoordinatorSplitView } from '../coordinator-menu';
import { DisclosureResults } from './disclosure-results';

function DisclosureSearch() {
  const { t } = useI18n();
  const [disclosures, setDisclosures] = useState<Disclosures>();
  const { control, formState, createSubmitHandler } = useSchemaForm(disclosureSearchSchema, { postcode: '' });
  const searchDisclosures = useApiMutation(
    (api, body: { postcode: string }) => api.POST('/api/audit/disclosures', { body }),
    {
      onSuccess: setDisclosures,
      revalidate: false,
    },
  );
  const submitForm = createSubmitHandler(searchDisclosures.run);

  function submitSearch(): Promise<void> {
    // A failed search must not leave another home's results under the new postcode.
    setDisclosures(undefined);
    return submitForm();
  }

  return (
    <Screen
      title={t('audit.disclosures.title')}
      subtitle={t('audit.disclosures.subtitle')}
      backHref="/coordinate"
    >
      <FormTextField
        control={control}
        name="postcode"
        label={t('audit.disclosures.postcode')}
        direction="ltr"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitSearch()}
      />
      {formState.errors.root && <FormError control={control} />}
      <Button
        variant="filled"
        label={t('audit.disclosures.search')}
        busy={searchDisclosures.isBusy}
        onPress={submitSearch}
      />
      {disclosures && <DisclosureResults {...disclosures} />}
    </Screen>
  );
}

export function DisclosuresScreen() {
  return (
    <CoordinatorSplitView href="/coordinate/disclosures">
      <DisclosureSearch />
    </CoordinatorSplitView>
  );
}
