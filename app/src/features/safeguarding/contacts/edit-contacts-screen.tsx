import {
  contactsInputSchema,
  MAX_CONTACT_COUNT,
  type SafeguardingContact,
} from '@volunteer/core/schemas/safeguarding';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useApiMutation } from '../../../data/use-api-mutation';
import { useApiQuery } from '../../../data/use-api-query';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DiscardGuard } from '../../../ui/discard-guard';
import { FormError } from '../../../ui/form/form-error';
import { FormTextField } from '../../../ui/form/form-fields';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { useGoBack } from '../../../ui/screen-header';
import { QueryView } from '../../../ui/states';

const EMPTY_CONTACT: SafeguardingContact = { name: '', title: '', phone: '', email: '' };

const MIN_FIELD_WIDTH = 240;

interface ContactsFormProps {
  contacts: SafeguardingContact[];
  hasSaved: boolean;
  onSaved: () => void;
}

function ContactsForm({ contacts, hasSaved, onSaved }: ContactsFormProps) {
  const { t } = useI18n();
  const goBack = useGoBack('/coordinate');
  const { control, formState, reset, createSubmitHandler } = useSchemaForm(contactsInputSchema, {
    contacts: contacts.length > 0 ? contacts : [EMPTY_CONTACT],
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  const saveContacts = useApiMutation(async (api, body: { contacts: SafeguardingContact[] }) => {
    await api.PUT('/api/safeguarding/contacts', { body });
    reset(body);
    onSaved();
  });

  const footer =
    hasSaved && !formState.isDirty ? (
      <>
        <Banner tone="success" message={t('common.saved')} />
        <Button variant="filled" label={t('common.done')} onPress={goBack} />
      </>
    ) : (
      <>
        <FormError control={control} />
        <Button variant="filled" label={t('common.save')} onPress={createSubmitHandler(saveContacts.run)} />
      </>
    );
  return (
    <Screen
      title={t('safeguarding.contacts.title')}
      subtitle={t('safeguarding.contacts.editHint')}
      backHref="/coordinate"
      footer={footer}
    >
      {fields.map(({ id }, index) => (
        <Card key={id} accessibilityLabel={t('safeguarding.contacts.numbered', { number: index + 1 })}>
          <Row wrap gap="md" align="flex-start">
            <Column minWidth={MIN_FIELD_WIDTH}>
              <FormTextField
                control={control}
                name={`contacts.${index}.name`}
                label={t('safeguarding.contacts.name')}
                autoCapitalize="words"
              />
            </Column>
            <Column minWidth={MIN_FIELD_WIDTH}>
              <FormTextField
                control={control}
                name={`contacts.${index}.title`}
                label={t('safeguarding.contacts.role')}
              />
            </Column>
            <Column minWidth={MIN_FIELD_WIDTH}>
              <FormTextField
                control={control}
                name={`contacts.${index}.phone`}
                label={t('safeguarding.contacts.phone')}
                inputMode="tel"
                direction="ltr"
              />
            </Column>
            <Column minWidth={MIN_FIELD_WIDTH}>
              <FormTextField
                control={control}
                name={`contacts.${index}.email`}
                label={t('safeguarding.contacts.email')}
                inputMode="email"
                autoCapitalize="none"
                direction="ltr"
              />
            </Column>
          </Row>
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
  const [hasSaved, setHasSaved] = useState(false);
  const contacts = query.data?.contacts;
  // The key restarts the form if the offline copy, which renders first, turns out to be stale.
  if (contacts) {
    return (
      <ContactsForm
        key={JSON.stringify(contacts)}
        contacts={contacts}
        hasSaved={hasSaved}
        onSaved={() => setHasSaved(true)}
      />
    );
  }
  return (
    <Screen title={t('safeguarding.contacts.title')} backHref="/coordinate">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
