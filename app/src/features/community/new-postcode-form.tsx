import { newPostcodeSchema, type AddedPostcode } from '@volunteer/core/schemas/community';
import { isolateLeftToRight } from '@volunteer/core/text/bidi';
import { useState } from 'react';
import { useAddPostcode } from '../../data/setup';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/form-error';
import { FormTextField } from '../../ui/form/form-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';

const POSTCODE_INPUT_PROPS = { direction: 'ltr', autoCapitalize: 'characters', autoCorrect: false } as const;

export function NewPostcodeForm() {
  const { t } = useI18n();
  const form = useSchemaForm(newPostcodeSchema, { postcode: '', neighbourPostcode: '' });
  const addPostcode = useAddPostcode();
  const [added, setAdded] = useState<AddedPostcode | null>(null);

  const handleSubmit = form.createSubmitHandler(async (values) => {
    const result = await addPostcode.run(values);
    if (result.ok) form.reset();
    setAdded(result.ok ? result.data : null);
    return result;
  });

  return (
    <>
      <FormTextField
        {...POSTCODE_INPUT_PROPS}
        control={form.control}
        name="postcode"
        label={t('community.postcodes.postcode')}
      />
      <FormTextField
        {...POSTCODE_INPUT_PROPS}
        control={form.control}
        name="neighbourPostcode"
        label={t('community.postcodes.neighbour')}
        onSubmitEditing={() => void handleSubmit()}
      />
      <FormError control={form.control} />
      <Button label={t('community.postcodes.add')} onPress={handleSubmit} />
      {added && (
        <Banner
          tone="success"
          message={t('community.postcodes.added', {
            postcode: isolateLeftToRight(added.postcode),
            areaName: isolateLeftToRight(added.areaName),
          })}
        />
      )}
    </>
  );
}
