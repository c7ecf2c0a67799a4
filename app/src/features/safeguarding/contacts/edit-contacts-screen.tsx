import {
  contactsInputSchema,
  MAX_CONTACT_COUNT,
  type SafeguardingContact,
} from '@volunteer/core/schemas/safeguarding';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useApiQuery } from '../../../data/use-api-query';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DiscardGuard } from '../../../ui/discard-guard';
import { FormError } from '../../../ui/form/form-error';
import { FormTextField } from '../../../ui/form/form-fields';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';
import { QueryView } from '../../../ui/states';

const EMPTY_CONTACT: SafeguardingContact = { name: '', title: '', phone: '', email: '' };

function ContactsForm({ contacts }: { contacts: SafeguardingContact[] }) {
  const { t } = useI18n();
  const router = useRouter();
  const { control, formState, createSubmitHandler } = useSchemaForm(contactsInputSchema, {
    contacts: contacts.length > 0 ? contacts : [EMPTY_CONTACT],
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  const saveContacts = useApiMutation(
    (api, body: { contacts: SafeguardingContact[] }) => api.PUT('/api/safeguarding/contacts', { body }),
    { onSuccess: () => router.dismissTo('/safeguarding') },
  );

  const footer = (
    <>
      <FormError control={control} />
      <Button variant="filled" label={t('common.save')} onPress={createSubmitHandler(saveContacts.run)} />
    </>
  );
  return (
    <Screen
      title={t('safeguarding.contacts.edit')}
      subtitle={t('safeguarding.contacts.editHint')}
      backHref="/safeguarding"
      footer={footer}
    >
      {fields.map(({ id }, index) => (
        <Card key={id} accessibilityLabel={t('safeguarding.contacts.numbered', { number: index + 1 })}>
          <FormTextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('safeguarding.contacts.name')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.title`}
            label={t('safeguarding.contacts.role')}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('safeguarding.contacts.phone')}
            inputMode="tel"
            direction="ltr"
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.email`}
            label={t('safeguarding.contacts.email')}
            inputMode="email"
            autoCapitalize="none"
            direction="ltr"
          />
          <Button
            variant="quiet"
            icon={Trash}
            label={t('safeguarding.contacts.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button icon={Plus} label={t('safeguarding.contacts.add')} onPress={() => append(EMPTY_CONTACT)} />
      )}
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}

export function EditContactsScreen() {
  const { t } = useI18n();
  const query = useApiQuery('/api/safeguarding/contacts', {});
  const contacts = query.data?.contacts;
  // The key restarts the form if the offline copy, which renders first, turns out to be stale.
  if (contacts) return <ContactsForm key={JSON.stringify(contacts)} contacts={contacts} />;
  return (
    <Screen title={t('safeguarding.contacts.edit')} backHref="/safeguarding">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
